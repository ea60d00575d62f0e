import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOpen } from '../../navigation/AreasContext';
import { useProfile } from '../../redux/session';

export function PersonalDataButton({ lead }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { role } = useProfile();
  if (role !== 'admin' || (!lead.phone && !lead.email)) return null;
  return (
    <Button
      kind="outline"
      grow
      icon="shield-checkmark-outline"
      title={t('screens.PersonalData')}
      onPress={() => open('PersonalData', { id: lead.id })}
    />
  );
}
