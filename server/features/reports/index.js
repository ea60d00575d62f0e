export default { name: 'reports', routes: [] };
