export default { name: 'files', routes: [] };
