import { TO_ADMINS, toManagers, toResponsible, toStoreSide, toUser } from '../notices/audiences.js';
import { notify, push } from '../notices/notify.js';

/** For each event: what it is called on the socket and in the inbox, and whose inbox gets it. */
const NOTICES = {
  'lead.dispatched': ({ storeId }) => ({
    type: 'lead.assigned',
    to: [toManagers(storeId)],
    details: { dispatched: true },
  }),
  'lead.assigned': ({ ownerId }) => ({ type: 'lead.assigned', to: [toUser(ownerId)] }),
  'lead.recalled': (event) => ({ type: 'lead.recalled', to: toStoreSide(event), alsoPushTo: [TO_ADMINS] }),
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
