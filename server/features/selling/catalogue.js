import { sql } from 'kysely';
import { ADMINS, STAFF } from '../../../domain/roles.js';
import { insuranceRateSchema, priceSchema, termsSchema, vinPrefixSchema } from '../../../domain/schemas/selling.js';
import { DEFAULT_TERMS } from '../../../domain/test-drive.js';
import { conflict } from '../../platform/errors.js';
import { editableTable, recordChange } from '../../platform/http/editable-table.js';

export const equalsIgnoringCase = (column, value) => sql`lower(${sql.ref(column)}) = lower(${value})`;

export const findPrice = (db, { model, trim }) =>
  db
    .selectFrom('prices')
    .selectAll()
    .where(equalsIgnoringCase('model', model))
    .where(equalsIgnoringCase('trim', trim))
    .executeTakeFirst();

/** Answers 409, naming the field, if `holder` is another record than the one being saved. */
export function refuseDuplicate(holder, record, field, message) {
  if (holder && holder.id !== record.id) throw conflict('duplicate', message, { fields: { [field]: message } });
}

export async function readTerms(db) {
  const row = await db.selectFrom('testDriveTerms').select('terms').executeTakeFirst();
  return row ?? { terms: DEFAULT_TERMS };
}

async function changeTerms(tx, { caller, body }) {
  await recordChange(tx, caller, 'testDriveTerms', await readTerms(tx), body);
  await tx
    .insertInto('testDriveTerms')
    .values(body)
    .onConflict((existing) => existing.column('onlyRow').doUpdateSet(body))
    .execute();
  return body;
}

const keptByAdmins = (table) => editableTable({ readers: STAFF, writers: ADMINS, removable: true, ...table });

export const catalogueRoutes = [
  ...keptByAdmins({
    url: '/prices',
    table: 'prices',
    noun: 'price',
    schema: priceSchema,
    orderBy: ['model', 'basePrice', 'id'],
    check: async (tx, price) =>
      refuseDuplicate(await findPrice(tx, price), price, 'trim', 'This model and trim already has a price'),
  }),
  ...keptByAdmins({
    url: '/insurance-rates',
    table: 'insuranceRates',
    noun: 'insurance rate',
    schema: insuranceRateSchema,
  }),
  ...keptByAdmins({
    url: '/vin-prefixes',
    table: 'vinPrefixes',
    noun: 'VIN prefix',
    schema: vinPrefixSchema,
    orderBy: ['prefix'],
    async check(tx, entry) {
      const holder = await tx
        .selectFrom('vinPrefixes')
        .select('id')
        .where('prefix', '=', entry.prefix)
        .executeTakeFirst();
      refuseDuplicate(holder, entry, 'prefix', 'This prefix is already listed');
    },
  }),
  {
    method: 'GET',
    url: '/test-drive-terms',
    access: STAFF,
    summary: 'Read the wording of the test-drive agreement',
    read: (db) => readTerms(db),
  },
  {
    method: 'PUT',
    url: '/test-drive-terms',
    access: ADMINS,
    summary: 'Change the wording of future test-drive agreements',
    body: termsSchema,
    write: changeTerms,
  },
];
