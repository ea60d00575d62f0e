import { Toggle } from '../../components/form/ChoiceFields';
import { translateMessage } from '../../lib/i18n';
import { useToast } from '../../redux/toast';

/** A switch that saves at once, and says so if that fails. */
export function SavedToggle({ onSave, ...props }) {
  const toast = useToast();
  const save = (value) => onSave(value).catch((error) => toast(translateMessage(error.message), 'red'));
  return <Toggle onChange={save} {...props} />;
}
