import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOpen } from '../../navigation/AreasContext';

export function LeadCouponsButton({ lead }) {
  const { t } = useTranslation();
  const open = useOpen();
  if (['invalid', 'lost'].includes(lead.status)) return null;
  return (
    <Button
      kind="outline"
      grow
      icon="gift-outline"
      title={t('coupons.give.action')}
      onPress={() => open('LeadCoupons', { id: lead.id })}
    />
  );
}
