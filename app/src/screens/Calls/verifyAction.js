import { useTranslation } from 'react-i18next';
import { barToCalling } from '../../../../domain/robot';
import { ADMINS } from '../../../../domain/roles';
import { ConfirmSheet } from '../../components/Sheet';
import { useCallServices, useVerifyLeads } from '../../redux/endpoints/calls';

function WithPoolRobot({ children }) {
  return useCallServices().data?.robot ? children : null;
}

function VerifySheet({ leads, onDone, onClose }) {
  const { t } = useTranslation();
  const verify = useVerifyLeads();
  return (
    <ConfirmSheet
      title={t('bulk.verify.title', { count: leads.length, name: leads[0].name })}
      message={t('bulk.verify.message')}
      confirmTitle={t('bulk.verify.confirm')}
      onConfirm={async () => onDone(await verify({ leadIds: leads.map(({ id }) => id) }))}
      onClose={onClose}
    />
  );
}

export const VERIFY_ACTION = {
  name: 'verify',
  icon: 'headset-outline',
  roles: ADMINS,
  suits: (lead) => lead.status === 'recalled' && !barToCalling(lead),
  Gate: WithPoolRobot,
  Sheet: VerifySheet,
};
