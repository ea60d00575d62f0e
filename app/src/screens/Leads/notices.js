const saying =
  (icon, tone, key) =>
  (_notice, { t }) => ({ icon, tone, title: t(`inbox.${key}`) });

export const LEAD_NOTICES = {
  'lead.assigned': ({ data }, { t }) => ({
    icon: 'person-add',
    tone: 'blue',
    title: t(data.dispatched ? 'inbox.dispatched' : 'inbox.assigned'),
  }),
  'lead.recalled': ({ data }, { t }) => ({
    icon: 'arrow-undo',
    tone: 'red',
    title: t('inbox.recalled'),
    details: [data.neglected ? t('inbox.neglected') : data.reason],
  }),
  'lead.enquired': saying('repeat', 'blue', 'enquired'),
  'lead.entered_again': saying('copy', 'blue', 'enteredAgain'),
  'lead.transfer_lapsed': saying('arrow-undo', 'grey', 'transferLapsed'),
  'lead.followed_up_in_time': saying('time', 'orange', 'inTime'),
};
