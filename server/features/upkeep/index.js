export default { name: 'upkeep', routes: [] };
