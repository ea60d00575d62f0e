// A server for a test to kill. Each message from the test sets its clock, and has it place the calls that are due.
import { placeCalls } from '../features/calls/placing.js';
import { clock } from '../platform/clock.js';
import { runJobsNow } from '../platform/scheduler.js';
import { createServer } from '../server.js';

const server = await createServer(JSON.parse(process.argv[2]));
const pending = server.context.db.selectFrom('robotCalls').select('id').where('result', '=', 'pending').limit(1);

process.on('message', async ({ now }) => {
  clock.set(new Date(now));
  await runJobsNow(placeCalls, server.context);
  process.send({ isBusy: Boolean(await pending.executeTakeFirst()) });
});
process.once('disconnect', () => server.close().then(() => process.exit()));
process.send({ url: await server.listen() });
