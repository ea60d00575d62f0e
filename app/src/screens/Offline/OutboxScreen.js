import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { useOpen } from '../../navigation/AreasContext';
import { useFollowUpForm } from '../../redux/followUpForm';
import { discard, enqueue, sendable, sendOutbox, useOutbox } from '../../redux/outbox';
import { UnsentCard } from './UnsentCard';

function Refusal({ entry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useOpen();
  const openFollowUp = useFollowUpForm();
  const fixes = {
    lead: () => open('LeadEntry', { entryId: entry.id }),
    edit: () => open('LeadEdit', { id: entry.leadId, entryId: entry.id }),
    followUp: () => openFollowUp({ id: entry.leadId, name: entry.leadName }, { entry }),
  };
  const confirmation = (close) => (
    <ConfirmSheet
      danger
      title={t('outbox.discardTitle')}
      message={t(entry.kind === 'lead' ? 'outbox.discardLead' : 'outbox.discardChange', entry)}
      confirmTitle={t('common.discard')}
      onConfirm={() => dispatch(discard(entry))}
      onClose={close}
    />
  );
  return (
    <ErrorBanner error={entry.refusal}>
      {entry.refusal.code === 'illegal_move' ? (
        <Button kind="outline" title={t('outbox.openLead')} onPress={() => open('Lead', { id: entry.leadId })} />
      ) : (
        entry.refusal.status !== 403 && <Button kind="outline" title={t('outbox.fix')} onPress={fixes[entry.kind]} />
      )}
      <Button kind="outline" title={t('common.retry')} onPress={() => dispatch(enqueue(entry))} />
      <SheetButton kind="danger" title={t('common.discard')} sheet={confirmation} />
    </ErrorBanner>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const entries = useOutbox();
  const sendNow = sendable(entries).length > 0 && (
    <Button large icon="cloud-upload-outline" title={t('outbox.sendNow')} onPress={() => dispatch(sendOutbox())} />
  );
  return (
    <Screen title={t('screens.Outbox')} subtitle={t('outbox.subtitle')} footer={sendNow} scroll narrow>
      {entries.map((entry) => (
        <UnsentCard key={entry.id} entry={entry}>
          {entry.refusal && <Refusal entry={entry} />}
        </UnsentCard>
      ))}
      {entries.length === 0 && <Empty icon="cloud-done-outline" title={t('outbox.empty')} />}
    </Screen>
  );
}
