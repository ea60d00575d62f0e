import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CALL_RESULTS } from '../../../../domain/lifecycle';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Toggle } from '../../components/form/ChoiceFields';
import { Input } from '../../components/Input';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useRecordManualCall } from '../../redux/endpoints/calls';
import { useToast } from '../../redux/toast';
import { useFormat } from '../../utils/useFormat';
import { useTapGuard } from '../../utils/useTapGuard';
import { LeadBadges } from '../Leads/LeadBadges';

function Customer({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const handOver = (address, failure) => void openURL(address).catch(() => toast(t(failure), 'red'));
  const canDial = lead.phone && !lead.doNotCall;
  return (
    <Card>
      <View style={layout.row}>
        <Avatar name={lead.name} size={52} />
        <View style={[layout.grow, layout.tight]}>
          <Text variant="heading">{lead.name}</Text>
          <View style={layout.wrap}>
            <LeadBadges lead={lead} />
          </View>
        </View>
      </View>
      <Banner tone={lead.doNotCall ? 'red' : 'grey'} text={t(`manualCleansing.why.${lead.why}`)} />
      {!canDial && lead.email && (
        <Text variant="strong" selectable>
          {lead.email}
        </Text>
      )}
      <Fact label={t('leads.field.model')} value={lead.model} />
      <Fact label={t('leads.field.budget')} value={lead.budget ? format.money(lead.budget) : null} />
      <Fact label={t('leads.field.source')} value={lead.sourceName} />
      {lead.notes && <Text lines={4}>{lead.notes}</Text>}
      {lead.unreachableCount > 0 && <Text tone="orange">{t('manualCleansing.lastTry')}</Text>}
      {canDial && (
        <Button
          large
          kind="success"
          icon="call"
          title={t('manualCleansing.dial', { phone: format.phone(lead.phone) })}
          onPress={() => handOver(`tel:${lead.phone}`, 'leads.noDialer')}
        />
      )}
      {!canDial && lead.email && (
        <Button
          large
          icon="mail"
          title={t('manualCleansing.write')}
          onPress={() => handOver(`mailto:${lead.email}`, 'manualCleansing.noMailApp')}
        />
      )}
    </Card>
  );
}

/** One lead, and the four results under the thumb. `onDone` gets what became of it, or null if it was skipped. */
export function ManualCall({ lead, subtitle, onDone, children }) {
  const { t } = useTranslation();
  const record = useRecordManualCall();
  const [heard, setHeard] = useState({ note: '', storeContacted: null, doNotCall: false });
  const [isSaving, setSaving] = useState(false);
  const { hold, isHeld } = useTapGuard();
  const hear = (field) => (value) => setHeard({ ...heard, [field]: value });

  async function save(result) {
    hold();
    setSaving(true);
    const { status, storeName } = await record({ leadId: lead.id, result, ...heard }).finally(() => setSaving(false));
    const outcome = status === 'valid' && storeName ? 'atStore' : 'saved';
    onDone(t(`manualCleansing.${outcome}`, { name: lead.name, storeName, result: t(`callResults.${result}`) }));
  }

  const results = [CALL_RESULTS.slice(0, 2), CALL_RESULTS.slice(2)].map((pair) => (
    <View key={pair[0]} style={layout.row}>
      {pair.map((result) => (
        <View key={result} style={layout.grow}>
          <Button
            kind={result === 'reachable_interested' ? 'primary' : 'outline'}
            title={t(`manualCleansing.result.${result}`)}
            disabled={isHeld || isSaving}
            onPress={() => save(result)}
          />
        </View>
      ))}
    </View>
  ));
  const question = t('manualCleansing.storeContacted', { storeName: lead.recalledFromName });
  const answers = [true, false].map((value) => ({
    value,
    label: t(value ? 'manualCleansing.yes' : 'manualCleansing.no'),
  }));

  return (
    <Screen
      title={t('screens.ManualCleansing')}
      subtitle={subtitle}
      actions={<Button kind="link" title={t('manualCleansing.skip')} onPress={() => onDone(null)} />}
      footer={results}
      scroll
      narrow
    >
      {children}
      <Customer lead={lead} />
      <Card>
        {lead.status === 'recalled' && (
          <View>
            <Text variant="strong">{question}</Text>
            <Chips
              label={question}
              options={answers}
              value={heard.storeContacted}
              onChange={hear('storeContacted')}
              optional
            />
          </View>
        )}
        <Text variant="label">{t('manualCleansing.note')}</Text>
        <Input label={t('manualCleansing.note')} maxLength={2000} value={heard.note} onChangeText={hear('note')} />
        {lead.phone && !lead.doNotCall && (
          <Toggle label={t('manualCleansing.doNotCall')} value={heard.doNotCall} onChange={hear('doNotCall')} />
        )}
      </Card>
    </Screen>
  );
}
