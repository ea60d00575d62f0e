import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { deadlineAfter } from '../../../../domain/deadlines';
import { isOpenInStore } from '../../../../domain/lifecycle';
import { FOLLOW_UP_TYPES, followUpSchema } from '../../../../domain/schemas/leads';
import { Banner } from '../../components/Banner';
import { ChipsField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { randomId } from '../../lib/randomId';
import { useStores } from '../../redux/endpoints/accounts';
import { useIntervals } from '../../redux/endpoints/leads';
import { followUpClosed } from '../../redux/followUpForm';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { useSaveChange } from '../Offline/useSaveChange';

const schema = followUpSchema.pick({ type: true, note: true });

/** The deadline that logging now will set, by the server's own rule, so that it shows offline too. */
function NextDeadline({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store: ownStore, settings } = useProfile();
  const stores = useStores(undefined, { skip: Boolean(ownStore) });
  const store = ownStore ?? stores.items.find(({ id }) => id === lead.storeId);
  const rule = useIntervals().items.find(({ rating }) => rating === lead.rating);
  if (!rule || !store || !isOpenInStore(lead)) return null;

  const deadline = deadlineAfter(new Date(), rule.intervalHours, {
    ...store,
    timeZone: store.timeZone ?? settings.timeZone,
  });
  return <Banner icon="alarm-outline" text={t('followUp.next', { when: format.dateTime(deadline) })} />;
}

function FollowUpSheet({ lead, entry, onClose }) {
  const { t } = useTranslation();
  const saveChange = useSaveChange('followUp');
  const [id] = useState(() => entry?.id ?? randomId());
  const form = useSaveForm({
    schema,
    defaults: entry?.fields ?? { type: 'call', note: '' },
    async save(fields) {
      await saveChange({ id, leadId: lead.id, leadName: lead.name, fields }, ({ kept }) =>
        t(kept ? 'followUp.kept' : 'followUp.saved'),
      );
      onClose();
    },
  });
  const types = FOLLOW_UP_TYPES.map((value) => ({ value, label: t(`followUp.type.${value}`) }));

  return (
    <EditSheet form={form} title={t('followUp.log')} subtitle={lead.name} onClose={onClose}>
      <ChipsField form={form} name="type" label={t('followUp.how')} options={types} />
      <TextField form={form} name="note" label={t('followUp.note')} multiline />
      <NextDeadline lead={lead} />
    </EditSheet>
  );
}

/** The one log sheet, which `useFollowUpForm` opens from anywhere. */
export function FollowUpHost() {
  const dispatch = useDispatch();
  const opened = useSelector((state) => state.followUpForm);
  return opened && <FollowUpSheet {...opened} onClose={() => dispatch(followUpClosed())} />;
}
