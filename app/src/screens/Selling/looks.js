export const SALE_LOOKS = {
  order: { screen: 'Order', icon: 'receipt-outline', tone: 'green' },
  quote: { screen: 'Quote', icon: 'document-text-outline', tone: 'blue' },
  testDrive: { screen: 'TestDrive', icon: 'speedometer-outline', tone: 'orange' },
};
