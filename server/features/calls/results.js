import { after, MINUTE } from '../../../domain/calendar.js';
import { findRow, updateRow } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { applyCallResults } from '../leads/cleansing.js';
import { changeLeads } from '../leads/lead-batch.js';
import { toWatchers } from '../notices/audiences.js';
import { push } from '../notices/notify.js';
import { queueCalls } from './queue.js';

export const ROBOT = { kind: 'robot', id: null };

export async function takeResult(tx, packageId, { callId, result, transcriptSummary }) {
  await changeLeads(tx, ROBOT, async (batch) => {
    const placed = await findRow(tx, 'robotCalls', callId);
    const [lead] = await batch.lock([found(placed?.packageId === packageId && placed, 'call').leadId]);
    if ((await findRow(tx, 'robotCalls', callId)).state === 'finished') return;

    await updateRow(tx, 'robotCalls', callId, { state: 'finished', result, transcriptSummary });
    if (lead.status !== 'cleansing') return;
    await applyCallResults(batch, [{ lead, result, details: { summary: transcriptSummary } }]);
    push(tx, [{ to: toWatchers(lead), type: 'robot.result', data: { leadId: lead.id, result, transcriptSummary } }]);
    await queueCalls(tx, [lead], after(batch.now, batch.rules.settings.retryUnreachableMinutes * MINUTE));
  });
}
