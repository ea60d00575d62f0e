import { command, pagedQuery, recordQuery } from '../endpointHooks';

/** The hooks of a list that an admin keeps. */
const keptList = (url) => ({
  useList: pagedQuery(url, { whole: true }),
  useAdd: command('POST', url),
  useChange: command('PATCH', `${url}/:id`),
  useRemove: command('DELETE', `${url}/:id`),
});
export const prices = keptList('/prices');
export const insuranceRates = keptList('/insurance-rates');
export const vinPrefixes = keptList('/vin-prefixes');
export const useTerms = recordQuery('/test-drive-terms');
export const useChangeTerms = command('PUT', '/test-drive-terms');

export const useVehicles = pagedQuery('/vehicles');
export const useAllVehicles = pagedQuery('/vehicles', { whole: true });
export const useAddVehicle = command('POST', '/vehicles');
export const useChangeVehicle = command('PATCH', '/vehicles/:id');
export const useRemoveVehicle = command('DELETE', '/vehicles/:id');

export const useQuotes = pagedQuery('/quotes', { whole: true });
export const useQuote = recordQuery('/quotes/:id', { offline: true });
export const useAddQuote = command('POST', '/quotes');
export const useChangeQuote = command('PATCH', '/quotes/:id');
export const useShareQuote = command('POST', '/quotes/:id/share');

export const useTestDrives = pagedQuery('/test-drives');
export const useTestDrive = recordQuery('/test-drives/:id');
export const useAgreementPage = recordQuery('/test-drives/:id/agreement');
export const useBookTestDrive = command('POST', '/test-drives');
export const useCancelTestDrive = command('POST', '/test-drives/:id/cancel');
export const useSignTestDrive = command('POST', '/test-drives/:id/sign');
export const useRateTestDrive = command('POST', '/test-drives/:id/survey');
export const useSendSurvey = command('POST', '/test-drives/:id/survey-link');

export const useApproval = recordQuery('/approvals/:id');

export const useOrders = pagedQuery('/orders');
export const useOrder = recordQuery('/orders/:id', { offline: true });
export const usePlaceOrder = command('POST', '/orders');
export const useMarkOrderReady = command('POST', '/orders/:id/ready');
export const useDeliverOrder = command('POST', '/orders/:id/deliver');
export const useCancelOrder = command('POST', '/orders/:id/cancel');
export const deliveryPhotoAddress = (orderId) => `/orders/${orderId}/photo`;
