import { minutesLeft } from '../../../domain/packages.js';
import { clock } from '../../platform/clock.js';
import { countUpTo } from '../../platform/database/counting.js';
import { onePer } from '../../platform/shared-runs.js';
import { CALL_VIEWS, callsInScope, loadRobotState } from './console.js';
import { awaitingManualCall } from './manual-calls.js';

const COUNT_LIMIT = 1000;
const RECOUNT_AFTER_MS = 15_000;

/** Counts up to a limit, so that a long queue costs no more than a short one. */
async function countOf(db, query) {
  const { count } = await db.selectNoFrom(countUpTo(query, COUNT_LIMIT).as('count')).executeTakeFirst();
  return count;
}

const lastCountsOf = onePer(() => new Map());

/**
 * Finding the few leads that need a person means passing over every lead that the robot has. An open console asks each
 * second, so behind a long queue the answer is kept for a while.
 */
async function countManual(db, caller, robot, waiting) {
  const count = async () => countOf(db, await awaitingManualCall(db, caller, robot));
  if (waiting < COUNT_LIMIT || robot.obstacleIn(caller.storeId)) return count();

  const last = lastCountsOf(db).get(caller.storeId);
  if (last && clock.now() - last.at < RECOUNT_AFTER_MS) return last.manual;
  const manual = await count();
  lastCountsOf(db).set(caller.storeId, { at: clock.now(), manual });
  return manual;
}

export async function readOverview(db, caller) {
  const robot = await loadRobotState(db, caller);
  const inView = (view) => countOf(db, callsInScope(db, caller).where(CALL_VIEWS[view].where));
  const [waiting, calling] = [await inView('waiting'), await inView('calling')];
  return {
    paused: robot.paused,
    countLimit: COUNT_LIMIT,
    counts: { waiting, calling, manual: await countManual(db, caller, robot, waiting) },
    providers: robot.providers.map((provider) => ({
      packageId: provider.id,
      storeName: robot.stores.get(provider.storeId)?.name ?? null,
      minutesLeft: minutesLeft(provider),
      seats: provider.seats,
      downSince: provider.downSince,
    })),
  };
}
