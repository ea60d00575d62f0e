import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canMove } from '../../../../domain/lifecycle';
import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Loaded, LoadFailure } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { layout } from '../../constants/theme';
import { Contributions, useOpen } from '../../navigation/AreasContext';
import { useReopenLead } from '../../redux/endpoints/leads';
import { useFollowUpForm } from '../../redux/followUpForm';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { UnsentCard } from '../Offline/UnsentCard';
import { BulkActions } from './BulkActions';
import { CallButton } from './CallButton';
import { LeadFacts, LeadSummary, ScoreBreakdown } from './LeadSummary';
import { LoseSheet } from './LoseSheet';
import { savedLeads } from './savedLeads';
import { Timeline } from './Timeline';
import { useLeadAsEdited } from './useLeadAsEdited';

const isErased = (lead) => !lead.phone && !lead.email;

function WholeLead({ lead }) {
  const { t } = useTranslation();
  const reopenLead = useReopenLead();
  const loseSheet = (close) => <LoseSheet lead={lead} onClose={close} />;
  return (
    <>
      {lead.doNotCall && <Banner tone="red" icon="ban" text={t('leads.doNotCall', lead)} />}
      <LeadSummary lead={lead}>
        {canMove(lead, 'reopen') && !isErased(lead) && (
          <Button
            kind="outline"
            grow
            icon="refresh"
            title={t('leads.reopen')}
            onPress={() => reopenLead({ id: lead.id })}
          />
        )}
        <BulkActions leads={[lead]} />
        <Contributions to="leadActions" lead={lead} />
      </LeadSummary>
      <Contributions to="leadPanels" lead={lead} />
      <LeadFacts lead={lead} />
      <View style={layout.wrap}>
        <Contributions to="otherLeadActions" lead={lead} />
        {canMove(lead, 'lose') && (
          <SheetButton kind="danger" grow icon="close-circle-outline" title={t('leads.markLost')} sheet={loseSheet} />
        )}
      </View>
      <ScoreBreakdown lead={lead} />
      <Timeline leadId={lead.id} />
    </>
  );
}

/** Enough to call and log where the whole lead cannot be had: its unsent entry, or its row in a saved list. */
function useOutline(id, { data, error, unsent }) {
  const { store } = useProfile();
  const entry = unsent.find(({ kind }) => kind === 'lead');
  if (entry) return { ...entry.fields, id, status: 'new', storeId: store?.id };
  return !data && error?.code === 'offline' ? savedLeads().find((lead) => lead.id === id) : undefined;
}

export function LeadScreen({ route }) {
  const { t } = useTranslation();
  const open = useOpen();
  const openFollowUp = useFollowUpForm();
  const query = useLeadAsEdited(route.params.id);
  const outline = useOutline(route.params.id, query);
  const whole = [403, 404].includes(query.error?.status) ? undefined : query.data;
  const lead = outline ?? whole;

  const canLog = lead && canMove(lead, 'followUp');
  const footer = (canLog || (lead?.phone && !lead.doNotCall)) && (
    <View style={layout.wrap}>
      <CallButton lead={lead} titled />
      {canLog && (
        <Button large grow icon="create-outline" title={t('followUp.log')} onPress={() => openFollowUp(lead)} />
      )}
    </View>
  );
  const edit = whole && !isErased(whole) && (
    <IconButton icon="pencil" label={t('screens.LeadEdit')} onPress={() => open('LeadEdit', { id: whole.id })} />
  );

  return (
    <Screen
      title={lead?.name ?? t('screens.Lead')}
      subtitle={lead && (joinParts(lead.model, lead.sourceName) || undefined)}
      actions={edit}
      footer={footer}
      scroll
    >
      {query.unsent.map((entry) => (
        <UnsentCard key={entry.id} entry={entry} onPress={() => open('Outbox')} />
      ))}
      {outline ? (
        <>
          <LoadFailure query={query} />
          <LeadFacts lead={outline} />
        </>
      ) : (
        <Loaded query={query}>{(loaded) => <WholeLead lead={loaded} />}</Loaded>
      )}
    </Screen>
  );
}
