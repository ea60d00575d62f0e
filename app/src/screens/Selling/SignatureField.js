import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { Sheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { colors, layout, radius } from '../../constants/theme';
import { SignaturePad } from './SignaturePad';

function SignatureSheet({ onSigned, onClose }) {
  const { t } = useTranslation();
  const [signature, setSignature] = useState(null);
  const [attempt, setAttempt] = useState(0);

  function clear() {
    setSignature(null);
    setAttempt(attempt + 1);
  }
  function accept() {
    onSigned(signature);
    onClose();
  }
  // The footer does not scroll, so a stroke is never taken for a swipe.
  const footer = (
    <>
      <View style={styles.paper}>
        <SignaturePad key={attempt} label={t('signing.pad')} onChange={setSignature} />
      </View>
      <View style={layout.wrap}>
        <Button kind="outline" grow title={t('signing.clear')} onPress={clear} />
        <Button grow title={t('common.done')} disabled={!signature} onPress={accept} />
      </View>
    </>
  );
  return (
    <Sheet title={t('signing.signature')} footer={footer} onClose={onClose}>
      <Text>{t('signing.consent')}</Text>
    </Sheet>
  );
}

export function SignatureField({ form }) {
  const { t } = useTranslation();
  return (
    <Field form={form} name="signature" label={t('signing.signature')}>
      {({ value, onChange }) => (
        <>
          {value && (
            <Image
              source={{ uri: value }}
              style={signatureStyles.picture}
              resizeMode="contain"
              aria-label={t('signing.signature')}
            />
          )}
          <SheetButton
            kind="outline"
            icon="pencil-outline"
            title={t(value ? 'signing.again' : 'signing.sign')}
            sheet={(close) => <SignatureSheet onSigned={onChange} onClose={close} />}
          />
        </>
      )}
    </Field>
  );
}

export const signatureStyles = StyleSheet.create({
  picture: { width: '100%', height: 110, borderRadius: radius.control, backgroundColor: colors.page },
});

const styles = StyleSheet.create({
  paper: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
