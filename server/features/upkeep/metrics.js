import { sql } from 'kysely';
import { Gauge, Registry } from 'prom-client';
import { clock } from '../../platform/clock.js';
import { digest } from '../../platform/ids.js';
import { processMetrics } from '../../platform/metrics.js';

/** For each queue, its rows that wait, and the column that says when each should be done. */
const QUEUES = {
  deadlines: (now) => [sql`leads where next_follow_up_at <= ${now}`, 'nextFollowUpAt'],
  dispatch: (now) => [sql`leads where dispatch_at <= ${now}`, 'dispatchAt'],
  robot_calls: () => [sql`robot_calls where result = 'pending'`, 'requestedAt'],
  sms: () => [sql`sms_messages where due_at is not null`, 'dueAt'],
  webhooks: () => [sql`webhook_deliveries where state = 'pending'`, 'at'],
  imports: () => [sql`lead_imports where due_at is not null`, 'dueAt'],
  report_counts: () => [sql`uncounted_events join events on events.id = any(event_ids)`, 'at'],
};

/** Queues are rows, so every machine reports the same figures for them. */
async function queueMetrics(db) {
  const registry = new Registry();
  const gauge = (name, help) => new Gauge({ name, help, labelNames: ['queue'], registers: [registry] });
  const depths = gauge('forecourt_queue_depth', 'Pieces of work that wait');
  const ages = gauge('forecourt_queue_oldest_seconds', 'How long the oldest has waited');
  const now = clock.now();

  for (const [queue, describe] of Object.entries(QUEUES)) {
    const [waiting, since] = describe(now);
    const { rows } = await sql`select count(*) as depth, min(${sql.ref(since)}) as oldest from ${waiting}`.execute(db);
    depths.set({ queue }, rows[0].depth);
    ages.set({ queue }, Math.max(0, now - (rows[0].oldest ?? now)) / 1000);
  }
  return registry.metrics();
}

export async function sendMetrics(db, reply) {
  const parts = await Promise.all([queueMetrics(db), processMetrics()]);
  return reply.type(Registry.PROMETHEUS_CONTENT_TYPE).send(parts.join('\n'));
}

/** A scraper cannot sign in, so it has a token that opens nothing else. */
export function authenticateMonitor(_db, token, { metricsToken }) {
  if (metricsToken && digest(token) === digest(metricsToken)) return { kind: 'monitor', role: 'monitor' };
}
