import { phoneSearchDigits } from '../../../../domain/phone';
import { fold } from '../../../../domain/text';
import { readCopiesOf } from '../../lib/deviceCopies';

/** Every lead in a list that this device has kept, as last seen, newest first. */
export function savedLeads() {
  const oldestCopyFirst = [
    ...readCopiesOf('/home?').flatMap(({ leads }) => Object.values(leads).flat()),
    ...readCopiesOf('/leads?').reverse().flat(),
  ];
  const byId = new Map(oldestCopyFirst.map((lead) => [lead.id, lead]));
  return [...byId.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** The server's search and filters, for when it cannot be asked. */
export function searchSavedLeads({ q = '', tag, ...exact }, country) {
  const digits = phoneSearchDigits(q, country);
  const parts = digits ? [digits] : fold(q).split(' ');
  return savedLeads().filter(
    (lead) =>
      parts.every((part) => `${fold(lead.name)} ${lead.phone ?? ''}`.includes(part)) &&
      (!tag || lead.tags.includes(tag)) &&
      Object.entries(exact).every(([name, value]) => !value || lead[name] === value),
  );
}
