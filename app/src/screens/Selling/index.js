import { ADMINS, STAFF, STORE_STAFF } from '../../../../domain/roles';
import { DiscountDetails, OrderDetails } from './approvalDetails';
import { DrivesToday } from './DrivesToday';
import { KeepRatesOffline } from './KeepRatesOffline';
import { LeadSales, SellingActions } from './LeadSales';
import { SELLING_TIMELINE } from './timelineEntries';

export default {
  load: () => import('./screens'),
  screens: {
    Orders: { path: 'orders', roles: STAFF, icon: 'receipt', tone: 'green' },
    OrderEntry: { path: 'leads/:leadId/order', roles: STORE_STAFF },
    Order: { path: 'orders/:id', roles: STAFF },
    Delivery: { path: 'orders/:id/delivery', roles: STORE_STAFF },
    TestDrives: { path: 'test-drives', roles: STAFF, icon: 'speedometer', tone: 'orange' },
    Booking: { path: 'leads/:leadId/test-drive', roles: STORE_STAFF },
    TestDrive: { path: 'test-drives/:id', roles: STAFF },
    Signing: { path: 'test-drives/:id/sign', roles: STORE_STAFF },
    QuoteEntry: { path: 'leads/:leadId/quote', roles: STORE_STAFF },
    Quote: { path: 'quotes/:id', roles: STAFF },
    Inventory: { path: 'inventory', roles: STAFF, icon: 'car-sport', tone: 'teal' },
    Calculator: { path: 'calculator', roles: STAFF, icon: 'calculator', tone: 'purple' },
    Catalogue: { path: 'catalogue', roles: ADMINS, icon: 'pricetags', tone: 'blue' },
    Prices: { path: 'catalogue/prices', roles: ADMINS },
    InsuranceRates: { path: 'catalogue/insurance-rates', roles: ADMINS },
    VinPrefixes: { path: 'catalogue/vin-prefixes', roles: ADMINS },
    Terms: { path: 'catalogue/test-drive-terms', roles: ADMINS },
  },
  homePanels: [DrivesToday],
  leadActions: [SellingActions],
  leadPanels: [LeadSales],
  approvalDetails: { discount: DiscountDetails, order: OrderDetails },
  timeline: SELLING_TIMELINE,
  background: [KeepRatesOffline],
};
