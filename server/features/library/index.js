export default { name: 'library', routes: [] };
