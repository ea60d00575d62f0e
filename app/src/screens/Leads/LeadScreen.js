import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canMove } from '../../../../domain/lifecycle';
import { Button, IconButton } from '../../components/Button';
import { Loaded, LoadFailure } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useFollowUpForm } from '../../redux/followUpForm';
import { useUnsentLead } from '../../redux/outbox';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useIsWide } from '../../utils/useIsWide';
import { UnsentCard } from '../Offline/UnsentCard';
import { CallButton } from './CallButton';
import { LeadFacts, LeadSummary } from './LeadSummary';
import { savedLeads } from './savedLeads';
import { useLeadAsEdited } from './useLeadAsEdited';
import { isErased, WholeLead } from './WholeLead';

const isRefusal = (error) => [403, 404].includes(error?.status);

/** Enough to call and log where the whole lead cannot be had: its unsent entry, or its row in a saved list. */
function useOutline(id, { data, error }) {
  const { store } = useProfile();
  const unsent = useUnsentLead(id);
  if (unsent) return { ...unsent, storeId: unsent.storeId ?? store?.id };
  return !data && error && !isRefusal(error) ? savedLeads().find((lead) => lead.id === id) : undefined;
}

export function LeadScreen({ route }) {
  const { t } = useTranslation();
  const open = useOpen();
  const isWide = useIsWide();
  const openFollowUp = useFollowUpForm();
  const query = useLeadAsEdited(route.params.id);
  const outline = useOutline(route.params.id, query);
  const whole = isRefusal(query.error) ? undefined : query.data;
  const lead = outline ?? whole;

  const canLog = lead && canMove(lead, 'followUp');
  const contact = (canLog || (lead?.phone && !lead.doNotCall)) && (
    <View style={layout.wrap}>
      <CallButton lead={lead} titled large={!isWide} />
      {canLog && (
        <Button
          large={!isWide}
          grow
          icon="create-outline"
          title={t('followUp.log')}
          onPress={() => openFollowUp(lead)}
        />
      )}
    </View>
  );
  const entry = query.unsent.find(({ kind }) => kind === 'lead');
  const openEditor = () =>
    entry?.refusal ? open('LeadEntry', { entryId: lead.id }) : open('LeadEdit', { id: lead.id });
  const edit = (entry || (whole && !isErased(whole))) && (
    <IconButton icon="pencil" label={t('screens.LeadEdit')} onPress={openEditor} />
  );

  return (
    <Screen
      title={lead?.name ?? t('screens.Lead')}
      subtitle={lead && (joinParts(lead.model, lead.sourceName) || undefined)}
      actions={
        <>
          {isWide && contact}
          {edit}
        </>
      }
      footer={!isWide && contact}
      scroll
    >
      {query.unsent.map((each) => (
        <UnsentCard key={each.id} entry={each} onPress={() => open('Outbox')} />
      ))}
      {outline ? (
        <>
          <LoadFailure query={query} />
          {outline.rating && <LeadSummary lead={outline} />}
          <LeadFacts lead={outline} />
        </>
      ) : (
        <Loaded query={query}>{(loaded) => <WholeLead lead={loaded} />}</Loaded>
      )}
      {query.error?.status === 403 && <Text variant="caption">{t('leads.movedOn')}</Text>}
    </Screen>
  );
}
