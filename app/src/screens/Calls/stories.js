const openPackage = ({ packageId }) => ['Package', { id: packageId }];

export const CALL_TIMELINE = {
  'robot.requested': ({ data }, { t }) => ({
    icon: 'headset',
    tone: 'purple',
    title: t(data.purpose === 'recall' ? 'callStories.verificationRequested' : 'callStories.requested'),
  }),
  'robot.cancelled': (_event, { t }) => ({ icon: 'ban', tone: 'grey', title: t('callStories.cancelled') }),
  'robot.gave_up': (_event, { t }) => ({
    icon: 'warning',
    tone: 'orange',
    title: t('callStories.gaveUp'),
    details: [t('callStories.gaveUpDetail')],
  }),
  'recall.checked': ({ data, storeName }, { t }) => ({
    icon: 'help-buoy',
    tone: data.storeContacted ? 'teal' : 'orange',
    title: t(data.storeContacted ? 'callStories.contacted' : 'callStories.notContacted', { storeName }),
    details: [t('callStories.logged', { count: data.followUps })],
  }),
  'lead.do_not_call': (_event, { t }) => ({ icon: 'hand-left', tone: 'red', title: t('callStories.doNotCall') }),
  'lead.consent_refused': (_event, { t }) => ({
    icon: 'hand-left',
    tone: 'orange',
    title: t('callStories.consentRefused'),
  }),
  'lead.calls_allowed': (_event, { t }) => ({ icon: 'call', tone: 'grey', title: t('callStories.callsAllowed') }),
  'phone_call.ended': ({ data }, { t }) => ({
    icon: 'call',
    tone: 'grey',
    title: t(data.result === 'failed' ? 'callStories.phoneFailed' : 'callStories.phoneEnded'),
  }),
  'sms.sent': ({ data }, { t }) => ({
    icon: 'chatbubble',
    tone: 'teal',
    title: t([`callStories.smsSent.${data.about}`, 'callStories.smsSent.other']),
  }),
  'sms.failed': (_event, { t }) => ({ icon: 'chatbubble', tone: 'red', title: t('callStories.smsFailed') }),
};

export const CALL_NOTICES = {
  'robot.closed_lead': ({ data }, { t }) => ({
    icon: 'headset',
    tone: 'orange',
    title: t('callStories.closedLead'),
    details: [t(`callResults.${data.result}`), t('callStories.closedLeadHint')],
  }),
  'provider.down': ({ data }, { t }) => ({
    icon: 'cloud-offline',
    tone: 'red',
    title: t('callStories.providerDown', { kind: t(`packages.kind.${data.kind}`) }),
    details: [data.fault, data.kind === 'robot' && t('robot.downHint')],
    open: openPackage(data),
  }),
  'provider.recovered': ({ data }, { t }) => ({
    icon: 'cloud-done',
    tone: 'green',
    title: t('callStories.providerBack', { kind: t(`packages.kind.${data.kind}`) }),
    open: openPackage(data),
  }),
  'package.warning': ({ data }, { t, format }) => ({
    icon: 'battery-half',
    tone: 'orange',
    title: t(`packages.warning.${data.warning}`, { day: format.day(data.validTo) }),
    details: [t('packages.named', { kind: t(`packages.kind.${data.kind}`) })],
    open: openPackage(data),
  }),
};
