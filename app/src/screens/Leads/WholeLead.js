import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canMove } from '../../../../domain/lifecycle';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SheetButton } from '../../components/SheetButton';
import { layout, space } from '../../constants/theme';
import { Contributions } from '../../navigation/AreasContext';
import { useReopenLead, useTimeline } from '../../redux/endpoints/leads';
import { useIsWide } from '../../utils/useIsWide';
import { BulkActions } from './BulkActions';
import { LeadFacts, LeadSummary, ScoreBreakdown } from './LeadSummary';
import { LoseSheet } from './LoseSheet';
import { Timeline } from './Timeline';

export const isErased = (lead) => !lead.phone && !lead.email;

function MainActions({ lead }) {
  const { t } = useTranslation();
  const reopenLead = useReopenLead();
  const reopen = () => reopenLead({ id: lead.id });
  return (
    <View style={layout.wrap}>
      {canMove(lead, 'reopen') && !isErased(lead) && (
        <Button kind="outline" grow icon="refresh" title={t('leads.reopen')} onPress={reopen} />
      )}
      <BulkActions leads={[lead]} />
      <Contributions to="leadActions" lead={lead} />
    </View>
  );
}

function OtherActions({ lead }) {
  const { t } = useTranslation();
  const loseSheet = (close) => <LoseSheet lead={lead} onClose={close} />;
  return (
    <View style={layout.wrap}>
      <Contributions to="otherLeadActions" lead={lead} />
      {canMove(lead, 'lose') && (
        <SheetButton kind="danger" grow icon="close-circle-outline" title={t('leads.markLost')} sheet={loseSheet} />
      )}
    </View>
  );
}

/** A wide screen has the history beside the lead. A phone has it below, and repeats its last note at the top. */
export function WholeLead({ lead }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const timeline = useTimeline({ id: lead.id });
  const lastNoted = timeline.items.find(({ type, data }) => type === 'lead.followed_up' && data.note);
  const panels = <Contributions to="leadPanels" lead={lead} />;
  const score = <ScoreBreakdown lead={lead} />;
  const column = [layout.stack, isWide && layout.grow];

  return (
    <>
      {lead.doNotCall && <Banner tone="red" icon="ban" text={t('leads.doNotCall', lead)} />}
      <View style={isWide ? styles.columns : layout.stack}>
        <View style={column}>
          <LeadSummary lead={lead} lastNoted={isWide ? undefined : lastNoted} />
          <MainActions lead={lead} />
          {!isWide && panels}
          <LeadFacts lead={lead} />
          <OtherActions lead={lead} />
          {isWide && score}
        </View>
        <View style={column}>
          {isWide && panels}
          <Timeline query={timeline} />
          {!isWide && score}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg } });
