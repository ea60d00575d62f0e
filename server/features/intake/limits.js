import { Refusal } from '../../platform/errors.js';

export const MAX_REQUEST_BYTES = 10 * 1024 * 1024;
export const MAX_LEADS = 5000;

export const tooManyLeads = () => new Refusal(413, 'too_large', 'Send at most 5,000 leads in one request');
