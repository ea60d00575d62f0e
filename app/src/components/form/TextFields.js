import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { parseAmount } from '../../../../domain/amounts';
import { IconButton } from '../Button';
import { Input } from '../Input';
import { Field } from './Field';

/** In a browser Enter saves, as in any form. On a phone the return key puts the keyboard away. */
const onEnterIn = (form) => (Platform.OS === 'web' ? form.submit : undefined);

/** With `nullable`, an empty box is null. Other props go to the text box. */
export function TextField({ form, name, label, hint, nullable, ...props }) {
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      {({ ref, value, onChange, onBlur }, invalid) => (
        <Input
          ref={ref}
          label={label}
          invalid={invalid}
          value={value ?? ''}
          onChangeText={(text) => onChange(nullable ? text || null : text)}
          onBlur={onBlur}
          onSubmitEditing={onEnterIn(form)}
          {...props}
        />
      )}
    </Field>
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'common.hide' : 'common.show')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      accessory={toggle}
      {...props}
    />
  );
}

/** Keeps the text as typed while the form holds the number: null if empty, NaN if unreadable. */
function NumberInput({ value = null, onChange, decimals, signed, ...props }) {
  const read = (text) => (text.trim() ? parseAmount(text, decimals) : null);
  const [typed, setTyped] = useState('');
  const text = Object.is(read(typed), value) ? typed : String(value ?? '');

  function change(next) {
    setTyped(next);
    onChange(read(next));
  }
  // The decimal pad has no minus sign on iOS.
  return (
    <Input
      keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
      value={text}
      onChangeText={change}
      {...props}
    />
  );
}

/** `signed` allows negative numbers. Set `decimals` to 3 or more for a rate, so that `4.125` is not read as thousands. */
export function NumberField({ form, name, label, hint, ...props }) {
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      {({ ref, value, onChange }, invalid) => (
        <NumberInput
          ref={ref}
          label={label}
          invalid={invalid}
          value={value}
          onChange={onChange}
          onSubmitEditing={onEnterIn(form)}
          {...props}
        />
      )}
    </Field>
  );
}
