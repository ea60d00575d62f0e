import { clock } from '../../platform/clock.js';
import { leadSweep } from '../leads/lead-sweep.js';

export const flagUntouchedLeads = leadSweep({
  name: 'flag-untouched-leads',
  due: (leads) => leads.where('flagAt', '<=', clock.now()).orderBy('flagAt'),
  act(batch, leads) {
    for (const lead of leads) {
      batch.note(lead, 'lead.untouched', { minutes: batch.rules.settings.untouchedMinutes }, { at: lead.flagAt });
      lead.flagAt = null;
    }
  },
});

export const warnBeforeRecall = leadSweep({
  name: 'warn-before-recall',
  // A lead whose last deadline has passed already is the deadline check's.
  due: (leads) => leads.where('warnAt', '<=', clock.now()).where('nextFollowUpAt', '>', clock.now()).orderBy('warnAt'),
  act(batch, leads) {
    for (const lead of leads) {
      batch.note(lead, 'lead.recall_warned', { recallAt: lead.nextFollowUpAt });
      lead.warnedAt = batch.now;
    }
  },
});
