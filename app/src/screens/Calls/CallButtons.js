import { useTranslation } from 'react-i18next';
import { canRequestCall } from '../../../../domain/robot';
import { Button } from '../../components/Button';
import { useCancelRobotCall, useRequestRobotCall } from '../../redux/endpoints/calls';
import { useToast } from '../../redux/toast';

const WAITS_THAT_CAN_BE_SKIPPED = ['retry', 'failure', 'provider'];

export function useAskRobot() {
  const { t } = useTranslation();
  const request = useRequestRobotCall();
  const toast = useToast();
  return (leadId) => request({ leadId }).then(({ reason }) => toast(t([`robot.queued.${reason}`, 'robot.queued.now'])));
}

function retryTitleOf({ result, reason, leadStatus }) {
  if (result === 'pending') return WAITS_THAT_CAN_BE_SKIPPED.includes(reason) && 'robot.callNow';
  return ['gave_up', 'by_person'].includes(reason) && canRequestCall({ status: leadStatus }) && 'robot.callAgain';
}

export const hasButtons = (call) => call.result === 'pending' || Boolean(retryTitleOf(call));

/** What can be done about a robot call: hurry it, try it again or cancel it. */
export function CallButtons({ call }) {
  const { t } = useTranslation();
  const [askRobot, cancel] = [useAskRobot(), useCancelRobotCall()];
  const retryTitle = retryTitleOf(call);
  return (
    <>
      {retryTitle && <Button kind="outline" grow title={t(retryTitle)} onPress={() => askRobot(call.leadId)} />}
      {call.result === 'pending' && (
        <Button kind="outline" grow title={t('robot.cancel')} onPress={() => cancel({ id: call.id })} />
      )}
    </>
  );
}
