import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { translateMessage } from '../../lib/i18n';
import { useContributions } from '../../navigation/AreasContext';
import { useProfile } from '../../redux/session';
import { useToast } from '../../redux/toast';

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
      {report && (
        <Sheet
          title={t('bulk.report', { done: report.filter(({ ok }) => ok).length, count: report.length })}
          onClose={closeReport}
        >
          {report.map(({ leadId, ok, message }) => (
            <Fact
              key={leadId}
              label={leads.find(({ id }) => id === leadId)?.name}
              value={ok ? t('common.done') : translateMessage(message)}
              tone={ok ? 'green' : 'red'}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
