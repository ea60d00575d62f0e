import { useTranslation } from 'react-i18next';
import { barToCalling, purposeOfCall } from '../../../../domain/robot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { useCallServices, usePlacePhoneCall, useRobotCalls, useStopCallingLead } from '../../redux/endpoints/calls';
import { useToast } from '../../redux/toast';
import { useFormat } from '../../utils/useFormat';
import { CallButtons, useAskRobot } from './CallButtons';
import { lookOf, standingOf } from './callLooks';

function usePendingCall(lead) {
  const skip = !purposeOfCall(lead);
  const { items, data } = useRobotCalls({ leadId: lead.id, limit: 5 }, { skip });
  return { isKnown: skip || Boolean(data), call: skip ? undefined : items.find(({ result }) => result === 'pending') };
}

function DoNotCallSheet({ lead, onClose }) {
  const { t } = useTranslation();
  const stopCalling = useStopCallingLead();
  return (
    <ConfirmSheet
      danger
      title={t('doNotCall.ask', lead)}
      message={t('doNotCall.effect')}
      confirmTitle={t('doNotCall.confirm')}
      onConfirm={() => stopCalling({ id: lead.id }).then(onClose)}
      onClose={onClose}
    />
  );
}

/** With no package these buttons are hidden, and the dialer beside them remains. */
export function CallActions({ lead }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { data: services } = useCallServices({ storeId: lead.storeId });
  const pending = usePendingCall(lead);
  const [askRobot, placeCall] = [useAskRobot(), usePlacePhoneCall()];
  if (!lead.phone || lead.doNotCall) return null;

  const awaitsRobot = ['new', 'cleansing'].includes(lead.status) && !barToCalling(lead);
  const callByWorkNumber = () => placeCall({ leadId: lead.id }).then(() => toast(t('workNumber.ringing')));
  return (
    <>
      {services?.workNumber && (
        <Button kind="success" grow icon="call" title={t('workNumber.call')} onPress={callByWorkNumber} />
      )}
      {services?.robot && awaitsRobot && pending.isKnown && !pending.call && (
        <Button kind="outline" grow icon="headset-outline" title={t('robot.call')} onPress={() => askRobot(lead.id)} />
      )}
    </>
  );
}

export function DoNotCallButton({ lead }) {
  const { t } = useTranslation();
  if (!lead.phone || lead.doNotCall) return null;
  return (
    <SheetButton
      kind="outline"
      grow
      icon="hand-left-outline"
      title={t('doNotCall.button')}
      sheet={(close) => <DoNotCallSheet lead={lead} onClose={close} />}
    />
  );
}

export function CallPanel({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { call } = usePendingCall(lead);
  if (!call) return null;
  const text = t(`robot.pending.${call.purpose}`, { standing: standingOf(call, { t, format }) });
  return (
    <Banner tone={lookOf(call).tone} icon="headset-outline" text={text}>
      <CallButtons call={call} />
    </Banner>
  );
}
