import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

export function DuplicateOffer({ duplicate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { leadId, name, ownerName } = duplicate;
  const whose = ownerName ? t('leads.duplicate.colleague', { ownerName }) : t('leads.duplicate.unassigned');
  return (
    <Banner tone="red" icon="copy-outline" text={leadId ? t('leads.duplicate.known', { name }) : whose}>
      {leadId && (
        <Button
          kind="outline"
          title={t('leads.duplicate.open')}
          onPress={() => navigation.replace('Lead', { id: leadId })}
        />
      )}
    </Banner>
  );
}
