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

const NAMES_SHOWN = 20;

/** Says which leads were left out, under each reason. */
function RefusalsSheet({ results, leads, onClose }) {
  const { t } = useTranslation();
  const refused = results.filter(({ ok }) => !ok);
  const nameOf = ({ leadId }) => leads.find(({ id }) => id === leadId)?.name;
  return (
    <Sheet title={t('bulk.report', { done: results.length - refused.length, count: results.length })} onClose={onClose}>
      {[...new Set(refused.map(({ message }) => message))].map((reason) => {
        const alike = refused.filter(({ message }) => message === reason);
        const names = alike.slice(0, NAMES_SHOWN).map(nameOf).join(', ');
        const count = alike.length - NAMES_SHOWN;
        return (
          <View key={reason}>
            <Text variant="strong" tone="red">
              {translateMessage(reason)}
            </Text>
            <Text>{count > 0 ? t('bulk.namesAndMore', { names, count }) : names}</Text>
          </View>
        );
      })}
    </Sheet>
  );
}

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
    if (results.some(({ ok }) => !ok)) return setReport(results);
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
      {report && <RefusalsSheet results={report} leads={leads} onClose={closeReport} />}
    </>
  );
}
