import { dayOf } from '../../../domain/calendar.js';
import { packageWarnings } from '../../../domain/packages.js';
import { clock } from '../../platform/clock.js';
import { updateRows } from '../../platform/database/rows.js';
import { lockName, transact } from '../../platform/database/transaction.js';
import { loadNetwork } from '../accounts/network.js';
import { toWatchers } from '../notices/audiences.js';
import { notify } from '../notices/notify.js';

const noticesOf = ({ id: packageId, kind, storeId, validTo, warned, warnings }) =>
  warnings
    .filter((warning) => !warned.includes(warning))
    .map((warning) => ({
      to: toWatchers({ storeId }),
      type: 'package.warning',
      data: { packageId, kind, storeId, validTo, warning },
    }));

/** Each warning is given once, and again only if a top-up or extension cleared it meanwhile. */
async function giveNewWarnings(tx) {
  await lockName(tx, 'package-warnings');
  const { timeZoneOf } = await loadNetwork(tx);
  const changed = (await tx.selectFrom('packages').selectAll().execute())
    .map((bought) => ({ ...bought, warnings: packageWarnings(bought, dayOf(clock.now(), timeZoneOf(bought.storeId))) }))
    .filter(({ warned, warnings }) => warned.join() !== warnings.join());
  await updateRows(
    tx,
    'packages',
    changed.map(({ id, warnings }) => ({ id, warned: warnings })),
    ['warned'],
  );
  await notify(tx, changed.flatMap(noticesOf));
}

export const warnAboutPackages = {
  name: 'warn-about-packages',
  everyMs: 10_000,
  run: ({ db }) => transact(db, giveNewWarnings),
};
