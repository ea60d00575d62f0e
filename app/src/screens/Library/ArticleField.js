import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { colors, radius, tones } from '../../constants/theme';
import { WebPage } from './WebPage';

/** The rich-text editor, which is a page of the server's. The form holds its HTML. */
export function ArticleField({ form, name, label }) {
  const { t } = useTranslation();
  const server = useSelector((state) => state.session.server);
  const [attempt, setAttempt] = useState(0);
  const [isReady, setReady] = useState(false);

  return (
    <Field form={form} name={name} label={label}>
      {({ value, onChange }, invalid) => (
        <>
          <View style={[styles.frame, invalid && styles.invalid]}>
            <WebPage
              key={attempt}
              uri={`${server}/article-editor/`}
              label={t('library.editor')}
              onMessage={({ type, html }, answer) => {
                if (type === 'changed') return onChange(html);
                setReady(true);
                answer({ html: value ?? '', label });
              }}
            />
          </View>
          {!isReady && <Button kind="link" title={t('library.reloadEditor')} onPress={() => setAttempt(attempt + 1)} />}
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 360,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  invalid: { borderColor: tones.red.ink },
});
