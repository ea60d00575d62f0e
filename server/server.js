import { features } from './features/index.js';
import { addressOf } from './platform/config.js';
import { openDatabase } from './platform/database/open.js';
import { subscribe } from './platform/events.js';
import { buildApp } from './platform/http/app.js';
import { forgetOldReplies } from './platform/http/idempotency.js';
import { createLog } from './platform/log.js';
import { createOutbound } from './platform/outbound.js';
import { runJobsNow, startJobs } from './platform/scheduler.js';

for (const [types, subscriber] of features.flatMap((feature) => feature.subscriptions ?? []))
  subscribe(types, subscriber);

/** Opens the data and builds the app. Nothing listens or runs by itself until `listen` and `startJobs`. */
export async function createServer(givenConfig) {
  const config = { ...givenConfig };
  const log = createLog(config.logLevel);
  const database = await openDatabase(config, log);
  const { db, signals } = database;
  const stopper = new AbortController();
  const context = { db, signals, outbound: createOutbound(config), config, log, stopping: stopper.signal };
  const app = await buildApp(features, context);
  const jobs = [...features.flatMap((feature) => feature.jobs ?? []), forgetOldReplies];
  let stopJobs;

  return {
    app,
    context,
    folderOwner: database.owner,

    async listen() {
      await app.listen({ host: config.host, port: config.port });
      config.publicUrl ??= addressOf(config.host, app.server.address().port);
      return config.publicUrl;
    },

    startJobs(extraJobs = []) {
      stopJobs = startJobs([...jobs, ...database.jobs, ...extraJobs], { ...context, db: database.jobDb });
    },

    runJobsNow: () => runJobsNow(jobs, context),

    /** Lets requests and jobs in hand finish, then closes the data. */
    async close() {
      stopper.abort();
      await Promise.all([app.close(), stopJobs?.()]);
      context.outbound.close();
      await database.close();
    },
  };
}
