import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { SheetButton } from '../../components/SheetButton';
import { layout } from '../../constants/theme';
import { useApprove, useReject } from '../../redux/endpoints/routing';
import { useToast } from '../../redux/toast';
import { joinParts } from '../../utils/joinParts';
import { useTapGuard } from '../../utils/useTapGuard';

export function Decision({ approval: { id, type, leadName } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [approve, reject] = [useApprove(), useReject()];
  const { hold, isHeld } = useTapGuard();
  const typeName = t(`approvals.type.${type}`);
  const announce = ({ status }) => toast(joinParts(t(`approvals.news.${status}`, { type: typeName }), leadName));
  function approveNow() {
    hold();
    return approve({ id }).then(announce);
  }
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
        disabled={isHeld}
        onPress={approveNow}
      />
    </View>
  );
}
