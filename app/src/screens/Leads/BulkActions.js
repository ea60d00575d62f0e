import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { translateMessage } from '../../lib/i18n';
import { useContributions } from '../../navigation/AreasContext';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';

const REFUSALS_SHOWN = 50;

/**
 * A button for each of the areas' `bulkActions` that suits any of the leads. An action is
 * `{ name, icon, roles, suits(lead), Sheet, Gate? }`; its sheet gets `leads`, `onClose`, and `onDone` for the
 * server's `{ results }`. A `Gate` wraps the button, and may hide it.
 */
export function BulkActions({ leads, onDone }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const toast = useToast();
  const [chosen, setChosen] = useState(null);
  const [report, setReport] = useState(null);
  const actions = useContributions('bulkActions').filter(
    ({ roles, suits }) => roles.includes(role) && leads.some(suits),
  );

  function finish({ results }) {
    setChosen(null);
    const refused = results.filter(({ ok }) => !ok);
    if (refused.length > 0) return setReport({ refused, count: results.length });
    toast(t(`bulk.${chosen.name}.done`, { count: results.length }));
    onDone?.();
  }

  function closeReport() {
    setReport(null);
    onDone?.();
  }

  return (
    <>
      {actions.map(({ Gate = Fragment, ...action }) => (
        <Gate key={action.name}>
          <Button
            kind="outline"
            grow
            icon={action.icon}
            title={t(`bulk.${action.name}.button`)}
            onPress={() => setChosen(action)}
          />
        </Gate>
      ))}
      {chosen && <chosen.Sheet leads={leads} onDone={finish} onClose={() => setChosen(null)} />}
      {report && (
        <Sheet
          title={t('bulk.report', { done: report.count - report.refused.length, count: report.count })}
          onClose={closeReport}
        >
          {report.refused.slice(0, REFUSALS_SHOWN).map(({ leadId, message }) => (
            <View key={leadId}>
              <Text variant="strong">{leads.find(({ id }) => id === leadId)?.name}</Text>
              <Text tone="red">{translateMessage(message)}</Text>
            </View>
          ))}
          {report.refused.length > REFUSALS_SHOWN && (
            <Text variant="caption">{t('bulk.moreRefused', { count: report.refused.length - REFUSALS_SHOWN })}</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
