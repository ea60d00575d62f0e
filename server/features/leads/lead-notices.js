import { TO_ADMINS, toManagers, toResponsible, toStoreSide, toUser } from '../notices/audiences.js';
import { notify, push } from '../notices/notify.js';

const tellNewOwner = ({ ownerId }) => ({ type: 'lead.assigned', to: [toUser(ownerId)] });

/** For each event: what it is called on the socket and in the inbox, and whose inbox gets it. */
const NOTICES = {
  // A dispatched lead has an owner only where it merged into theirs.
  'lead.dispatched': (event) => ({
    type: 'lead.assigned',
    to: toStoreSide(event),
    details: { dispatched: true, merged: event.data.merged },
  }),
  'lead.assigned': tellNewOwner,
  'work.inherited': tellNewOwner,
  'lead.untouched': ({ storeId, data }) => ({ type: 'lead.untouched', to: [toManagers(storeId)], details: data }),
  'lead.recall_warned': (event) => ({ type: 'lead.recall_warning', to: toStoreSide(event), details: event.data }),
  'lead.recalled': (event) => ({
    type: 'lead.recalled',
    to: toStoreSide(event),
    alsoPushTo: [TO_ADMINS],
    details: { leadId: event.recalledId, reason: event.data.reason, neglected: event.data.neglected },
  }),
  'lead.enquired': (event) => event.storeId && { type: 'lead.enquired', to: toResponsible(event) },
};

export const NOTICED_EVENTS = Object.keys(NOTICES);

export async function tellOfLeadEvents(tx, events) {
  const messages = events.flatMap((event) => {
    const notice = NOTICES[event.type](event);
    const { leadId, storeId, ownerId } = event;
    return notice ? { ...notice, data: { leadId, storeId, ownerId, ...notice.details } } : [];
  });
  await notify(
    tx,
    messages.map(({ to, type, data }) => ({ to, type, data })),
  );
  push(
    tx,
    messages.flatMap(({ alsoPushTo: to, type, data }) => (to ? { to, type, data } : [])),
  );
}
