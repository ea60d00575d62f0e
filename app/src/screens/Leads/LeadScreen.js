import { useTranslation } from 'react-i18next';
import { canMove } from '../../../../domain/lifecycle';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SheetButton } from '../../components/SheetButton';
import { Contributions } from '../../navigation/AreasContext';
import { useLead } from '../../redux/endpoints/leads';
import { joinParts } from '../../utils/joinParts';
import { BulkActions } from './BulkActions';
import { FollowUpSheet } from './FollowUpSheet';
import { LeadFacts, LeadSummary, ScoreBreakdown } from './LeadSummary';
import { Timeline } from './Timeline';

export function LeadScreen({ route }) {
  const { t } = useTranslation();
  const query = useLead({ id: route.params.id });
  const { data } = query;
  const logButton = data && !query.error?.status && canMove(data, 'followUp') && (
    <SheetButton
      large
      icon="create-outline"
      title={t('followUp.log')}
      sheet={(close) => <FollowUpSheet lead={data} onClose={close} />}
    />
  );

  return (
    <Screen
      title={data?.name ?? t('screens.Lead')}
      subtitle={data && (joinParts(data.model, data.sourceName) || undefined)}
      footer={logButton}
      scroll
    >
      <Loaded query={query}>
        {(lead) => (
          <>
            <LeadSummary lead={lead}>
              <Contributions to="leadActions" lead={lead} />
              <BulkActions leads={[lead]} />
            </LeadSummary>
            <Contributions to="leadPanels" lead={lead} />
            <LeadFacts lead={lead} />
            <ScoreBreakdown lead={lead} />
            <Timeline leadId={lead.id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
