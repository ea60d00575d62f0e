/** Files have no routes here: the feature whose record holds one checks the caller's scope and serves it. */
export default { name: 'files', routes: [] };
