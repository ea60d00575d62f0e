export default { name: 'coupons', routes: [] };
