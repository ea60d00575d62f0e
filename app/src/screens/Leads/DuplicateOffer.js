import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAskForTransfer, useReopenLead } from '../../redux/endpoints/leads';

function ColleaguesLead({ ownerName, phone, onAccept }) {
  const { t } = useTranslation();
  const askForTransfer = useAskForTransfer();
  const [isAsked, setAsked] = useState(false);
  if (isAsked) return <Banner tone="green" icon="checkmark-circle-outline" text={t('leads.duplicate.asked')} />;
  const text = ownerName ? t('leads.duplicate.colleague', { ownerName }) : t('leads.duplicate.unassigned');
  const ask = () =>
    askForTransfer({ phone })
      .then(onAccept)
      .then(() => setAsked(true));
  return (
    <Banner tone="red" icon="copy-outline" text={text}>
      <Button kind="outline" title={t('leads.duplicate.ask')} onPress={ask} />
    </Banner>
  );
}

/** `onAccept` runs when the existing lead is taken up in any way. */
export function DuplicateOffer({ duplicate, onAccept }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reopenLead = useReopenLead();
  const { leadId: id, name, canReopen } = duplicate;
  if (!id) return <ColleaguesLead key={duplicate.phone} {...duplicate} onAccept={onAccept} />;

  async function show() {
    await onAccept?.();
    navigation.replace('Lead', { id });
  }
  return (
    <Banner tone="red" icon="copy-outline" text={t('leads.duplicate.known', { name })}>
      <Button kind="outline" title={t('leads.duplicate.open')} onPress={show} />
      {canReopen && <Button kind="outline" title={t('leads.reopen')} onPress={() => reopenLead({ id }).then(show)} />}
    </Banner>
  );
}
