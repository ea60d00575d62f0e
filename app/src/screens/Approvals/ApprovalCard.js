import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { Icon } from '../../components/Icon';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/theme';
import { useContributions, useOpen } from '../../navigation/AreasContext';
import { useApprove, useReject } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { APPROVAL_LOOKS } from './approvalLooks';

const TYPE_TONES = { transfer: 'purple', discount: 'orange', order: 'blue' };

function Decision({ approval: { id, type, leadName } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [approve, reject] = [useApprove(), useReject()];
  const typeName = t(`approvals.type.${type}`);
  const announce = ({ status }) => toast(t(`approvals.news.${status}`, { type: typeName }));
  const rejection = (close) => (
    <ReasonSheet
      title={t('approvals.reject')}
      subtitle={joinParts(typeName, leadName)}
      saveTitle={t('approvals.reject')}
      onSave={(reason) => reject({ id, reason }).then(announce).then(close)}
      onClose={close}
    />
  );
  return (
    <View style={layout.wrap}>
      <SheetButton kind="danger" grow icon="close" title={t('approvals.reject')} sheet={rejection} />
      <Button
        kind="success"
        grow
        icon="checkmark"
        title={t('approvals.approve')}
        onPress={() => approve({ id }).then(announce)}
      />
    </View>
  );
}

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
  const isAdmin = useProfile().role === 'admin';
  const { type, leadId, leadName, requesterName, storeName, createdAt } = approval;
  const Details = Object.assign({}, ...useContributions('approvalDetails'))[type];

  return (
    <Card testID="approval">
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
      {Details && <Details approval={approval} />}
      {approval.canDecide ? <Decision approval={approval} /> : <Standing approval={approval} />}
    </Card>
  );
}
