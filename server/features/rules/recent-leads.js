import { sql } from 'kysely';
import { after, DAY } from '../../../domain/calendar.js';
import { RATING_FIELDS } from '../../../domain/scoring.js';
import { clock } from '../../platform/clock.js';

const SAMPLE_SIZE = 5000;
const FIELDS = ['sourceId', 'status', 'createdAt', ...RATING_FIELDS.filter((field) => field !== 'channel')];

/**
 * The leads of the last `days` and, as `basis`, what they stand for. Of more than 5,000 it takes an even sample of about that size,
 * always the same one, by the random end of their ids.
 */
export async function recentLeads(db, days, extraFields = []) {
  const recent = db.selectFrom('leads').where('createdAt', '>=', after(clock.now(), -days * DAY));
  const { total } = await recent.select(db.fn.countAll().as('total')).executeTakeFirstOrThrow();
  const leads = await recent
    .select([...FIELDS, ...extraFields])
    .$if(total > SAMPLE_SIZE, (all) =>
      all.where(
        sql`get_byte(uuid_send(id), 14) * 256 + get_byte(uuid_send(id), 15)`,
        '<',
        Math.ceil((65_536 * SAMPLE_SIZE) / total),
      ),
    )
    .execute();
  return { leads, basis: { days, total, sampled: leads.length } };
}
