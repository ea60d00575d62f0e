export { BookingScreen } from './BookingScreen';
export { CalculatorScreen } from './CalculatorScreen';
export {
  CatalogueScreen,
  InsuranceRatesScreen,
  PricesScreen,
  TermsScreen,
  VinPrefixesScreen,
} from './CatalogueScreens';
export { DeliveryScreen } from './DeliveryScreen';
export { InventoryScreen } from './InventoryScreen';
export { OrderEntryScreen } from './OrderEntryScreen';
export { OrderScreen } from './OrderScreen';
export { QuoteEntryScreen } from './QuoteEntryScreen';
export { QuoteScreen } from './QuoteScreen';
export { OrdersScreen, TestDrivesScreen } from './SaleListScreens';
export { SigningScreen } from './SigningScreen';
export { TestDriveScreen } from './TestDriveScreen';
