export default { name: 'routing', routes: [] };
