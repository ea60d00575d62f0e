import { z } from 'zod';
import { NOTES_LIMIT } from './leads.js';
import { id, money, oneOf, optionalEmail, optionalText, requiredText, webAddress, wholeNumber } from './fields.js';

export const OUTCOMES = ['created', 'merged', 'repeated', 'rejected'];
export const DELIVERY_STATES = ['pending', 'delivered', 'failed'];
export const MAILBOX_SECURITIES = ['tls', 'starttls', 'none'];
export const DEFAULT_QUIET_HOURS = 48;

export const integrationSchema = z.object({
  name: requiredText(100),
  sourceId: id,
  webhookUrl: webAddress.nullish(),
  canUpdate: z.boolean().optional(),
  paused: z.boolean().optional(),
  quietAfterHours: wholeNumber(1, 24 * 365).nullish(),
});

export const mailboxSchema = z.object({
  host: requiredText(253).regex(/^[\w.:-]*$/, 'Enter a host name such as imap.example.com'),
  port: wholeNumber(1, 65_535).default(993),
  security: oneOf(MAILBOX_SECURITIES).default('tls'),
  account: requiredText(254),
  password: optionalText(500),
  folder: requiredText(200).default('INBOX'),
});

/** What an admin may put right in a rejected submission. */
export const correctionSchema = z.object({
  externalId: optionalText(200),
  name: optionalText(200),
  phone: optionalText(50),
  email: optionalEmail,
  model: optionalText(200),
  budget: money.nullish(),
  region: optionalText(100),
  notes: optionalText(NOTES_LIMIT),
  campaign: optionalText(200),
  consent: z.boolean().optional(),
});

/** The fields that a file's columns can fill. */
export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'phone',
  'otherPhones',
  'email',
  'model',
  'budget',
  'region',
  'notes',
  'campaign',
  'tags',
  'consent',
  'externalId',
];

/** The column index of each field. */
export const mappingSchema = z.partialRecord(oneOf(IMPORT_FIELDS), wholeNumber(0, 1000));

export const hasContactColumn = (mapping) => ['phone', 'otherPhones', 'email'].some((field) => field in mapping);
