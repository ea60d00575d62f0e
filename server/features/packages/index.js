import { z } from 'zod';
import { ADMINS, MANAGEMENT } from '../../../domain/roles.js';
import { id, idParams, oneOf, pageQuery } from '../../../domain/schemas/fields.js';
import { PACKAGE_KINDS, packageSchema } from '../../../domain/schemas/packages.js';
import {
  addPackage,
  changePackage,
  listPackages,
  listUsage,
  readPackage,
  replaceSecret,
  testConnection,
} from './packages.js';
import { warnAboutPackages } from './warnings.js';

const one = (method, path, access, summary) => ({
  method,
  url: `/packages/:id${path}`,
  access,
  summary,
  params: idParams,
});

const checkProviderUrl = ({ outbound }, { body }) =>
  body.providerUrl && outbound.checkAddress('providerUrl', body.providerUrl);

const routes = [
  {
    method: 'POST',
    url: '/packages',
    access: ADMINS,
    summary: 'Record a bought package. Its secret is shown once',
    body: packageSchema,
    status: 201,
    prepare: checkProviderUrl,
    write: (tx, { caller, body }) => addPackage(tx, caller, body),
  },
  {
    method: 'GET',
    url: '/packages',
    access: MANAGEMENT,
    summary: "List packages, with their usage, warnings and provider's health",
    query: pageQuery.extend({ kind: oneOf(PACKAGE_KINDS).optional(), storeId: id.optional() }),
    read: (db, { caller, query }) => listPackages(db, caller, query),
  },
  {
    ...one('GET', '', MANAGEMENT, 'Read a package'),
    read: (db, { caller, params }) => readPackage(db, caller, params.id),
  },
  {
    ...one('PATCH', '', ADMINS, 'Top up, extend, stop or correct a package'),
    body: z.object(packageSchema.shape).partial(),
    prepare: checkProviderUrl,
    write: (tx, { caller, params, body }) => changePackage(tx, caller, params.id, body),
  },
  {
    ...one('GET', '/usage', MANAGEMENT, "A package's ledger, newest first"),
    query: pageQuery,
    read: (db, { caller, params, query }) => listUsage(db, caller, params.id, query),
  },
  {
    ...one('POST', '/secret', ADMINS, "Replace a package's secret. The new one is shown once"),
    write: (tx, { caller, params }) => replaceSecret(tx, caller, params.id),
  },
  {
    ...one('POST', '/test', ADMINS, "Check a package's provider without touching a lead"),
    handle: (context, { params }) => testConnection(context, params.id),
  },
];

export default { name: 'packages', routes, jobs: [warnAboutPackages] };
