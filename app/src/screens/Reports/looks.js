/** The nine reports, in the order of the overview. */
export const REPORT_LOOKS = {
  leads: { icon: 'people-outline', tone: 'blue' },
  cleansing: { icon: 'funnel-outline', tone: 'purple' },
  reception: { icon: 'storefront-outline', tone: 'teal' },
  'follow-ups': { icon: 'call-outline', tone: 'orange' },
  'test-drives': { icon: 'speedometer-outline', tone: 'teal' },
  satisfaction: { icon: 'happy-outline', tone: 'purple' },
  customers: { icon: 'ribbon-outline', tone: 'green' },
  orders: { icon: 'receipt-outline', tone: 'blue' },
  deliveries: { icon: 'car-sport-outline', tone: 'green' },
};

const SETBACKS = { misses: 'red', recalls: 'red', lost: 'red', cancellations: 'red' };

export const toneOf = (report, measure) => SETBACKS[measure] ?? REPORT_LOOKS[report]?.tone ?? 'blue';
