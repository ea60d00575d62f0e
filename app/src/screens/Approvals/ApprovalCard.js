import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, space } from '../../constants/theme';
import { useContributions, useOpen } from '../../navigation/AreasContext';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { useIsWide } from '../../utils/useIsWide';
import { APPROVAL_LOOKS, TYPE_TONES } from './approvalLooks';
import { Decision } from './Decision';

function Standing({ approval }) {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const { status, deciderName, decidedAt, reason } = approval;
  const text =
    status === 'pending'
      ? t('approvals.waitsForOther')
      : joinParts(t(`approvals.decided.${status}`, { deciderName, when: relative(decidedAt) }), reason);
  return <Banner {...APPROVAL_LOOKS[status]} text={text} />;
}

/** The area that asks for an approval draws its details, under the key `approvalDetails`. */
export function ApprovalCard({ approval }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { relative } = useFormat();
  const isWide = useIsWide();
  const isAdmin = useProfile().role === 'admin';
  const { type, leadId, leadName, requesterName, storeName, createdAt } = approval;
  const Details = Object.assign({}, ...useContributions('approvalDetails'))[type];

  const heading = (
    <Touchable style={layout.row} onPress={() => open('Lead', { id: leadId })}>
      <View style={layout.grow}>
        <Text variant="heading" lines={1}>
          {leadName}
        </Text>
        <Text variant="caption">
          {joinParts(t('approvals.askedBy', { requesterName, when: relative(createdAt) }), isAdmin && storeName)}
        </Text>
      </View>
      <Badge text={t(`approvals.type.${type}`)} tone={TYPE_TONES[type]} />
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
  const details = Details && <Details approval={approval} />;
  const outcome = approval.canDecide ? <Decision approval={approval} /> : <Standing approval={approval} />;

  return isWide ? (
    <Card testID="approval" style={styles.halves}>
      <View style={[layout.grow, layout.stack]}>
        {heading}
        {outcome}
      </View>
      <View style={[layout.grow, layout.stack]}>{details}</View>
    </Card>
  ) : (
    <Card testID="approval">
      {heading}
      {details}
      {outcome}
    </Card>
  );
}

const styles = StyleSheet.create({ halves: { flexDirection: 'row', gap: space.huge } });
