import { z } from 'zod';
import { toE164 } from '../../../domain/phone.js';
import { money, optionalEmail, optionalText } from '../../../domain/schemas/fields.js';
import { NOTES_LIMIT } from '../../../domain/schemas/leads.js';
import { invalidFromIssues } from '../../platform/errors.js';
import { changeLeads } from '../leads/lead-batch.js';
import { receiveEnquiries } from '../leads/receiving.js';

const submissionSchema = z.object({
  name: optionalText(200),
  phone: optionalText(50),
  email: optionalEmail,
  model: optionalText(200),
  budget: money.nullish(),
  region: optionalText(100),
  notes: optionalText(NOTES_LIMIT),
  campaign: optionalText(200),
  consent: z.boolean().optional(),
});

function readSubmission(submission, sourceId, country) {
  const { data, error } = submissionSchema.safeParse(submission);
  if (error) return { reason: invalidFromIssues(error.issues).message };
  const phone = data.phone ? toE164(data.phone, country) : null;
  if (!phone && !data.email) return { reason: 'A usable phone number or an email is needed' };
  return { enquiry: { ...data, phone, otherPhones: [], sourceId } };
}

/** Takes an outside system's leads and says where each one ended up. One bad lead never sinks its batch. */
export function submitLeads(tx, integration, submissions) {
  return changeLeads(tx, integration, async (batch) => {
    const readings = submissions.map((submission) =>
      readSubmission(submission, integration.sourceId, batch.rules.settings.country),
    );
    const received = (
      await receiveEnquiries(
        batch,
        readings.flatMap(({ enquiry }) => enquiry ?? []),
      )
    ).values();
    const results = readings.map(({ reason }) => {
      if (reason) return { outcome: 'rejected', leadId: null, reason };
      const { lead, outcome } = received.next().value;
      return { outcome, leadId: lead.id, reason: null };
    });
    return { results };
  });
}
