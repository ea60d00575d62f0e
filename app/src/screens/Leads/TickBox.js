import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/theme';

/** Makes its children the control that adds a lead to the `selection`. */
export function TickBox({ lead, selection, children }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={selection.has(lead)}
      label={t('leads.select', lead)}
      style={layout.centered}
      onPress={() => selection.toggle(lead)}
    >
      {children}
    </Touchable>
  );
}
