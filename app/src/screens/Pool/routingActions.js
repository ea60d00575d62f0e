import { useState } from 'react';
import { isOfferedReturn } from '../../../../domain/dispatch';
import { CALL_RESULTS, canMove, isOpenInStore } from '../../../../domain/lifecycle';
import { ADMINS, MANAGEMENT } from '../../../../domain/roles';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { ConfirmSheet } from '../../components/Sheet';
import { useAllUsers, useStores } from '../../redux/endpoints/accounts';
import { useAssignLeads, useCleanseLeads, useDispatchLeads, useRecallLeads } from '../../redux/endpoints/leads';
import { useReturnLeads, useTeam } from '../../redux/endpoints/routing';
import { joinParts } from '../../utils/joinParts';
import { useBulkAction } from './useBulkAction';

function AssignSheet(props) {
  const { t, run, sheet } = useBulkAction('assign', useAssignLeads(), props);
  const [storeId] = useState(props.leads.find(isOpenInStore)?.storeId);
  const staff = useAllUsers({ storeId, active: true });
  const team = useTeam({ id: storeId }).data?.members ?? [];

  function optionOf({ id, name, role }) {
    const member = team.find((each) => each.id === id);
    const detail = member
      ? joinParts(
          t('team.workload', member),
          member.suspended ? t('staff.suspended') : !member.availableToday && t('team.away'),
        )
      : t(`roles.${role}`);
    return { value: id, label: name, detail };
  }
  const consultantsFirst = [...staff.items].sort((a, b) => a.role.localeCompare(b.role));
  const options = consultantsFirst.map(optionOf);
  return <ChoiceSheet {...sheet} query={staff} options={options} onChoose={(ownerId) => run({ ownerId })} />;
}

function CleanseSheet(props) {
  const { t, run, sheet } = useBulkAction('cleanse', useCleanseLeads(), props);
  const options = CALL_RESULTS.map((value) => ({
    value,
    label: t(`callResults.${value}`),
    detail: t(`bulk.cleanse.effect.${value}`),
  }));
  return <ChoiceSheet {...sheet} options={options} onChoose={(result) => run({ result })} />;
}

function DispatchSheet(props) {
  const { run, sheet } = useBulkAction('dispatch', useDispatchLeads(), props);
  const stores = useStores();
  const options = stores.items
    .filter(({ active }) => active)
    .map(({ id, name, region }) => ({ value: id, label: name, detail: region }));
  return <ChoiceSheet {...sheet} query={stores} options={options} onChoose={(storeId) => run({ storeId })} />;
}

function RecallSheet(props) {
  const { t, run, sheet } = useBulkAction('recall', useRecallLeads(), props);
  return <ReasonSheet {...sheet} saveTitle={t('bulk.recall.button')} onSave={(reason) => run({ reason })} />;
}

function ReturnSheet(props) {
  const { t, run, sheet } = useBulkAction('return', useReturnLeads(), props);
  return (
    <ConfirmSheet
      {...sheet}
      message={t('bulk.return.message')}
      confirmTitle={t('bulk.return.button')}
      onConfirm={() => run()}
    />
  );
}

export const ROUTING_ACTIONS = [
  {
    name: 'return',
    icon: 'return-down-back-outline',
    roles: ADMINS,
    suits: isOfferedReturn,
    Sheet: ReturnSheet,
  },
  { name: 'assign', icon: 'person-outline', roles: MANAGEMENT, suits: isOpenInStore, Sheet: AssignSheet },
  {
    name: 'cleanse',
    icon: 'sparkles-outline',
    roles: MANAGEMENT,
    suits: (lead) => canMove(lead, 'confirmInterest'),
    Sheet: CleanseSheet,
  },
  {
    name: 'dispatch',
    icon: 'navigate-outline',
    roles: ADMINS,
    suits: (lead) => canMove(lead, 'dispatch'),
    Sheet: DispatchSheet,
  },
  {
    name: 'recall',
    icon: 'arrow-undo-outline',
    roles: ADMINS,
    suits: (lead) => canMove(lead, 'recall'),
    Sheet: RecallSheet,
  },
];
