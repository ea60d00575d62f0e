import { z } from 'zod';
import { ROLES } from '../roles.js';
import { hours, id, money, oneOf, requiredText, timeZone, wholeNumber } from './fields.js';
import { localeSchema } from './settings.js';

const account = requiredText(100).toLowerCase();
const typedPassword = z.string('Required').min(1, 'Required').max(200);
const newPassword = z.string('Required').min(8, 'Use at least 8 characters').max(200, 'Use at most 200 characters');

export const signInSchema = z.object({ account, password: typedPassword });
export const passwordChangeSchema = z.object({ currentPassword: typedPassword, newPassword });
export const passwordResetSchema = z.object({ password: newPassword });

export const adminSchema = z.object({ account, name: requiredText(100), password: newPassword });
export const setUpSchema = adminSchema.extend({ token: requiredText(200), ...localeSchema.shape });

export const userSchema = adminSchema.extend({ role: oneOf(ROLES), storeId: id.nullish() });
export const userChangeSchema = userSchema
  .extend({ active: z.boolean(), suspended: z.boolean() })
  .omit({ account: true })
  .partial();

export const storeSchema = z.object({
  name: requiredText(100),
  region: requiredText(100),
  discountThreshold: money,
  timeZone: timeZone.nullish(),
  active: z.boolean().optional(),
  dailyCap: wholeNumber(0, 1_000_000).nullish(),
  autoAssign: z.boolean().optional(),
  openingHours: z
    .array(hours.nullable())
    .length(7, 'Give seven days, starting with Sunday')
    .refine((week) => week.some(Boolean), 'Open on at least one day')
    .nullish(),
});
