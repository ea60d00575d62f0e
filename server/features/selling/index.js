export default { name: 'selling', routes: [] };
