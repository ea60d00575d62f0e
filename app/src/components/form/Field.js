import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { translateMessage } from '../../lib/i18n';
import { Text } from '../Text';

const firstMessage = (error) => error && (error.message ?? Object.values(error).map(firstMessage).find(Boolean));

/** A label, the control that `children(field, isInvalid)` draws, and its error or else its hint. */
export function Field({ form, name, label, hint, children }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const problem = firstMessage(fieldState.error);
  return (
    <View style={layout.tight}>
      {label && <Text variant="label">{label}</Text>}
      {children(field, Boolean(problem))}
      {problem ? (
        <Text variant="caption" tone="red" role="alert">
          {translateMessage(problem)}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
