import { isBlank } from '../../../../domain/text';

const FOLLOW_UP_ICONS = { call: 'call', visit: 'storefront', message: 'chatbubble' };
const RESULT_TONES = {
  reachable_interested: 'green',
  reachable_not: 'grey',
  unreachable: 'orange',
  invalid_number: 'red',
};

function whyThisStore({ rule, passedOver = [] }, t) {
  if (!rule) return [t('timeline.byHand')];
  const matches = t(rule.region ? 'timeline.ruleRegion' : 'timeline.ruleAnyRegion', rule);
  return [matches, ...passedOver.map((reason) => t(`timeline.passedOver.${reason}`))];
}

function written(field, value, { t, format }) {
  if (isBlank(value)) return t('timeline.blank');
  if (field === 'budget') return format.money(value);
  return ['phone', 'otherPhones'].includes(field)
    ? [value].flat().map(format.phone).join(', ')
    : [value].flat().join(', ');
}

function changesOf({ before, after = {} }, tools) {
  return Object.keys(after).map((name) => {
    const field = tools.t(`leads.field.${name}`);
    if (name === 'sourceId') return tools.t('timeline.changed', { field });
    const now = written(name, after[name], tools);
    return before
      ? tools.t('timeline.change', { field, before: written(name, before[name], tools), after: now })
      : `${field}: ${now}`;
  });
}

function versionOf(key, field, { value, by, at }, tools) {
  const shown = field === 'sourceId' ? tools.t('leads.field.source') : written(field, value, tools);
  return tools.t(key, { value: shown, by, when: tools.format.dateTime(at) });
}

export const LEAD_TIMELINE = {
  'lead.edited': ({ data }, tools) => ({
    icon: 'pencil',
    tone: 'grey',
    title: tools.t('timeline.edited'),
    details: changesOf(data, tools),
  }),
  'lead.edit_conflict': ({ data: { field, kept, overruled } }, tools) => ({
    icon: 'git-compare',
    tone: 'orange',
    title: tools.t('timeline.conflict', { field: tools.t(`leads.field.${field}`) }),
    details: [
      versionOf('timeline.conflictKept', field, kept, tools),
      versionOf('timeline.conflictOverruled', field, overruled, tools),
    ],
  }),
  'lead.entered_again': ({ data }, tools) => ({
    icon: 'copy',
    tone: 'blue',
    title: tools.t('timeline.enteredAgain'),
    details: [data.name, data.notes, ...changesOf(data, tools)],
  }),
  'lead.created': ({ data, sourceName }, { t }) => ({
    icon: 'person-add',
    tone: 'blue',
    title: t('timeline.created'),
    details: [t('timeline.createdDetail', { sourceName, ...data })],
  }),
  'lead.enquired': ({ data, sourceName }, { t }) => ({
    icon: 'repeat',
    tone: 'blue',
    title: t('timeline.enquired', { sourceName }),
    details: [data.model, data.notes],
  }),
  'lead.cleansing_started': ({ data }, { t }) => ({
    icon: 'sparkles',
    tone: 'purple',
    title: t('timeline.cleansingStarted'),
    details: [data.why === 'idle' && t('timeline.idle')],
  }),
  'lead.cleansed': ({ data }, { t }) => ({
    icon: 'headset',
    tone: RESULT_TONES[data.result],
    title: t(`callResults.${data.result}`),
    details: [data.summary],
  }),
  'lead.rescored': ({ data }, { t }) => ({ icon: 'speedometer', tone: 'grey', title: t('timeline.rescored', data) }),
  'lead.dispatched': ({ data, storeName }, { t }) => ({
    icon: 'navigate',
    tone: 'teal',
    title: t('timeline.dispatched', { storeName }),
    details: data.returned ? [t('timeline.returned')] : whyThisStore(data, t),
  }),
  'lead.unmatched': ({ data }, { t }) => ({
    icon: 'hourglass',
    tone: 'orange',
    title: t('timeline.unmatched'),
    details: [t(`leads.poolReason.${data.reason}`)],
  }),
  'lead.assigned': ({ data, ownerName }, { t }) => ({
    icon: 'person',
    tone: 'purple',
    title: t('timeline.assigned', { ownerName }),
    details: [data.how && t(`timeline.assignedHow.${data.how}`)],
  }),
  'lead.followed_up': ({ data }, { t }) => ({
    icon: FOLLOW_UP_ICONS[data.kind],
    tone: 'green',
    title: t(`timeline.followedUp.${data.kind}`),
    details: [
      data.note,
      data.late && t('timeline.late'),
      data.callDurationSec > 0 &&
        t('timeline.duration', { minutes: Math.floor(data.callDurationSec / 60), seconds: data.callDurationSec % 60 }),
    ],
  }),
  'lead.deadline_missed': ({ data }, { t }) => ({ icon: 'alarm', tone: 'red', title: t('timeline.missed', data) }),
  'lead.recalled': ({ data, storeName }, { t }) => ({
    icon: 'arrow-undo',
    tone: 'red',
    title: t('timeline.recalled', { storeName }),
    details: [data.neglected ? t('timeline.neglected') : data.reason],
  }),
  'lead.merged': (_event, { t }) => ({ icon: 'git-merge', tone: 'grey', title: t('timeline.merged') }),
  'lead.lost': ({ data }, { t }) => ({
    icon: 'close-circle',
    tone: 'grey',
    title: t('timeline.lost'),
    details: [data.reason],
  }),
  'lead.reopened': ({ data }, { t }) => ({
    icon: 'refresh',
    tone: 'blue',
    title: t('timeline.reopened'),
    details: [t(`timeline.reopenedWhy.${data.why}`, '')],
  }),
  'lead.converted': (_event, { t }) => ({ icon: 'trophy', tone: 'green', title: t('timeline.converted') }),
  'lead.sale_cancelled': (_event, { t }) => ({
    icon: 'arrow-undo',
    tone: 'orange',
    title: t('timeline.saleCancelled'),
  }),
};
