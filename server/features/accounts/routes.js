import { ADMINS, MANAGEMENT, ROLES, STAFF } from '../../../domain/roles.js';
import {
  passwordChangeSchema,
  setUpSchema,
  signInSchema,
  storeSchema,
  userChangeSchema,
  userSchema,
} from '../../../domain/schemas/accounts.js';
import { flag, id, idParams, oneOf, pageQuery } from '../../../domain/schemas/fields.js';
import { settingsSchema } from '../../../domain/schemas/settings.js';
import { editableTable } from '../../platform/http/editable-table.js';
import { PUBLIC } from '../../platform/http/routes.js';
import { setUp } from './first-admin.js';
import { changeSettings, readSettings } from './network.js';
import { hashPassword } from './passwords.js';
import { inScope } from './scope.js';
import { changeOwnPassword, endSignIns, profileOf, signIn } from './sign-ins.js';
import { takeTurn } from './turns.js';
import { addUser, changeUser, listUsers, readUser } from './users.js';

// Enough for a whole showroom behind one address.
const PASSWORD_RATE = { config: { rateLimit: { max: 600, timeWindow: '1 minute' } } };

/** Hashing is slow on purpose, so it happens before the transaction. */
const withHashedPassword = async (_context, { body: { password, ...fields } }) => ({
  ...fields,
  passwordHash: password && (await hashPassword(password)),
});

export const routes = [
  {
    method: 'POST',
    url: '/setup',
    access: PUBLIC,
    summary: 'Create the first admin with the token of the set-up link, and sign in',
    body: setUpSchema,
    status: 201,
    options: PASSWORD_RATE,
    prepare: (context, request) => takeTurn(request.ip, () => withHashedPassword(context, request)),
    write: (tx, { prepared }) => setUp(tx, prepared),
  },
  {
    method: 'POST',
    url: '/auth/login',
    access: PUBLIC,
    summary: 'Sign in',
    body: signInSchema,
    options: PASSWORD_RATE,
    handle: ({ db }, { body, ip }) => takeTurn(ip, () => signIn(db, body)),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    access: STAFF,
    summary: 'End this sign-in',
    write: (tx, { caller }) => endSignIns(tx, caller.id, { only: caller.tokenDigest }),
  },
  {
    method: 'POST',
    url: '/auth/password',
    access: STAFF,
    summary: 'Change your password and end your other sign-ins',
    body: passwordChangeSchema,
    options: PASSWORD_RATE,
    handle: ({ db }, { caller, body, ip }) => takeTurn(ip, () => changeOwnPassword(db, caller, body)),
  },
  {
    method: 'GET',
    url: '/auth/me',
    access: STAFF,
    summary: 'Your user, role and store, and the settings',
    read: (db, { caller }) => profileOf(db, caller.id),
  },
  { method: 'GET', url: '/settings', access: STAFF, summary: 'Read the settings', read: (db) => readSettings(db) },
  {
    method: 'PATCH',
    url: '/settings',
    access: ADMINS,
    summary: 'Change settings',
    body: settingsSchema.partial(),
    write: (tx, { caller, body }) => changeSettings(tx, caller, body),
  },
  ...editableTable({
    url: '/stores',
    table: 'stores',
    noun: 'store',
    schema: storeSchema,
    readers: STAFF,
    writers: ADMINS,
    orderBy: ['name', 'id'],
    scope: (stores, caller) => inScope(stores, caller, { store: 'id' }),
  }),
  {
    method: 'GET',
    url: '/users',
    access: MANAGEMENT,
    summary: 'List users',
    query: pageQuery.extend({ storeId: id.optional(), role: oneOf(ROLES).optional(), active: flag.optional() }),
    read: (db, { caller, query }) => listUsers(db, caller, query),
  },
  {
    method: 'GET',
    url: '/users/:id',
    access: MANAGEMENT,
    summary: 'Read a user',
    params: idParams,
    read: (db, { caller, params }) => readUser(db, caller, params.id),
  },
  {
    method: 'POST',
    url: '/users',
    access: MANAGEMENT,
    summary: 'Add a user',
    body: userSchema,
    status: 201,
    prepare: withHashedPassword,
    write: (tx, { caller, prepared }) => addUser(tx, caller, prepared),
  },
  {
    method: 'PATCH',
    url: '/users/:id',
    access: MANAGEMENT,
    summary: 'Change, suspend or deactivate a user, or reset their password',
    params: idParams,
    body: userChangeSchema,
    prepare: withHashedPassword,
    write: (tx, { caller, params, prepared }) => changeUser(tx, caller, params.id, prepared),
  },
];
