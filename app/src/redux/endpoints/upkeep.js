import { command, recordQuery } from '../endpointHooks';

export const useCustomerLeads = recordQuery('/leads/:id/customer');
export const useEraseCustomer = command('POST', '/leads/:id/customer/erase');
export const customerExportUrl = (id) => `/leads/${id}/customer/export`;
