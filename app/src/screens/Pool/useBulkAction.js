import { useTranslation } from 'react-i18next';

/** The props that every action's sheet shares, and `run(fields)`, which sends the command for its leads. */
export function useBulkAction(name, send, { leads, onDone, onClose }) {
  const { t } = useTranslation();
  const subtitle = leads.length === 1 ? leads[0].name : t('leads.count', { count: leads.length });
  const run = async (fields) => onDone(await send({ leadIds: leads.map(({ id }) => id), ...fields }));
  return { t, run, sheet: { title: t(`bulk.${name}.title`), subtitle, onClose } };
}
