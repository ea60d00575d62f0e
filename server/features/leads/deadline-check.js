import { after, MINUTE } from '../../../domain/calendar.js';
import { missedDeadlines } from '../../../domain/deadlines.js';
import { clock } from '../../platform/clock.js';
import { startCleansing } from './cleansing.js';
import { leadSweep } from './lead-sweep.js';
import { recallLeads } from './recalling.js';

/** Counts the misses that elapsed time has brought, and says whether the lead has used them all up. */
function countMisses(batch, lead) {
  const rule = batch.rules.followUpRules.get(lead.rating);
  const { missed, next } = missedDeadlines(lead, rule, batch.rules.stores.get(lead.storeId), batch.now);
  for (const deadline of missed) {
    lead.misses += 1;
    batch.note(lead, 'lead.deadline_missed', { misses: lead.misses, maxMisses: rule.maxMisses }, { at: deadline });
  }
  Object.assign(lead, {
    overdueSince: lead.overdueSince ?? missed[0],
    intervalStartedAt: missed.at(-1),
    nextFollowUpAt: next,
  });
  return lead.misses >= rule.maxMisses;
}

export const checkDeadlines = leadSweep({
  name: 'check-deadlines',
  due: (leads) => leads.where('nextFollowUpAt', '<=', clock.now()).orderBy('nextFollowUpAt'),
  act(batch, leads) {
    const neglected = leads.filter((lead) => countMisses(batch, lead));
    return recallLeads(batch, neglected, { neglected: true });
  },
});

export const cleanseIdleLeads = leadSweep({
  name: 'cleanse-idle-leads',
  due: (leads, { cleanseNewAfterMinutes }) =>
    leads.where('status', '=', 'new').where('statusSince', '<=', after(clock.now(), -cleanseNewAfterMinutes * MINUTE)),
  act: (batch, leads) => leads.forEach((lead) => startCleansing(batch, lead, 'idle')),
});
