import { ROBOT_RESULTS } from '../../../domain/schemas/calls.js';
import { indexBy } from '../../platform/collections.js';
import { cachedConfiguration } from '../../platform/database/configuration.js';
import { isAny } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transaction.js';
import { invalid, notFound, unauthorized } from '../../platform/errors.js';
import { onePer, shareRuns } from '../../platform/shared-runs.js';
import { isSignedWith } from '../../platform/signatures.js';
import { takePhoneResults } from './phone-calls.js';
import { takeRobotResults } from './results.js';
import { takeSmsResults } from './sms.js';

const REPORTS_A_COMMIT = 200;

const KINDS = [
  { table: 'robotCalls', results: ROBOT_RESULTS, take: takeRobotResults },
  { table: 'phoneCalls', results: ['answered', ...ROBOT_RESULTS], take: takePhoneResults },
  { table: 'smsMessages', results: ['delivered', 'failed'], take: takeSmsResults },
];

const loadSecrets = cachedConfiguration(async (db) =>
  indexBy(await db.selectFrom('packages').select(['id', 'secret']).execute()),
);

/** Answers each report with null, or with its refusal. A provider can report only on what it was sent. */
async function takeReports(tx, reports) {
  const verdicts = new Map();
  for (const { table, results, take } of KINDS) {
    const unmatched = reports.filter((report) => !verdicts.has(report));
    if (unmatched.length === 0) break;
    const ids = unmatched.map(({ callId }) => callId);
    const calls = indexBy(await tx.selectFrom(table).selectAll().where(isAny('id', ids)).execute());
    const matched = unmatched.filter(({ callId, packageId }) => calls.get(callId)?.packageId === packageId);

    const wrongResult = () => invalid({ result: `Choose one of: ${results.join(', ')}` });
    for (const report of matched) verdicts.set(report, results.includes(report.result) ? null : wrongResult());
    await take(
      tx,
      matched
        .filter((report) => !verdicts.get(report))
        .map((report) => ({ ...report, call: calls.get(report.callId) })),
    );
  }
  return reports.map((report) => (verdicts.has(report) ? verdicts.get(report) : notFound('call')));
}

const committerOf = onePer((db) =>
  shareRuns((reports) => transact(db, (tx) => takeReports(tx, reports)), { most: REPORTS_A_COMMIT }),
);

export async function receiveCallback({ db }, { params, rawBody, headers, body, validationError }) {
  const provider = (await loadSecrets(db)).get(params.id);
  if (!provider || !isSignedWith(provider.secret, rawBody, headers))
    throw unauthorized('The signature is wrong or stale');
  if (validationError) throw validationError;
  const refusal = await committerOf(db)({ ...body, packageId: provider.id });
  if (refusal) throw refusal;
  return {};
}
