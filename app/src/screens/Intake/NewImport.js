import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Icon } from '../../components/Icon';
import { optionsOf } from '../../components/Picker';
import { ProgressBar } from '../../components/ProgressBar';
import { Loaded } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, layout, radius, space, tones } from '../../constants/theme';
import { pickFile, SPREADSHEET_TYPES } from '../../lib/pickFile';
import { useOpen } from '../../navigation/AreasContext';
import { useSources } from '../../redux/endpoints/leads';
import { useDownload, useUpload } from '../../utils/useTransfers';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

function StepCard({ number, title, isDone, children }) {
  return (
    <Card>
      <View style={layout.row}>
        <View style={[layout.centered, styles.stepMark, isDone && styles.stepDone]}>
          {isDone ? (
            <Icon name="checkmark" size={16} color={colors.onDark} />
          ) : (
            <Text variant="label" color={colors.onDark}>
              {number}
            </Text>
          )}
        </View>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

function TemplateCard() {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <Card title={t('imports.template')}>
      <Text variant="caption">{t('imports.templateHint')}</Text>
      <Button
        kind="outline"
        icon="download-outline"
        title={t('imports.downloadTemplate')}
        onPress={() => download('/lead-imports/template', { name: 'leads-template.xlsx' })}
      />
    </Card>
  );
}

export function NewImport() {
  const { t } = useTranslation();
  const open = useOpen();
  const sources = useSources();
  const { upload, progress } = useUpload();
  const [file, setFile] = useState(null);
  const [sourceId, setSourceId] = useState(null);
  const [failure, setFailure] = useState(null);

  function choose(picked) {
    if (!picked) return;
    const isTooLarge = picked.size > MAX_FILE_BYTES;
    setFile(isTooLarge ? null : picked);
    setFailure(isTooLarge ? { message: t('imports.tooLarge') } : null);
  }

  async function check() {
    setFailure(null);
    try {
      const { id } = await upload('/lead-imports', file, { sourceId, preview: true });
      setFile(null);
      open('Import', { id });
    } catch (error) {
      setFailure({ ...error, message: error.fields?.file ?? error.message });
    }
  }

  return (
    <>
      <TemplateCard />
      <StepCard number={1} title={t('imports.file')} isDone={Boolean(file)}>
        <Touchable
          style={[layout.centered, styles.dropZone]}
          onPress={() => pickFile(SPREADSHEET_TYPES).then(choose, setFailure)}
        >
          <Icon
            name={file ? 'document-text' : 'cloud-upload-outline'}
            size={30}
            color={file ? tones.green.ink : colors.muted}
          />
          <Text variant="strong" center>
            {file?.name ?? t('imports.chooseFile')}
          </Text>
          <Text variant="caption" center>
            {t(file ? 'imports.chooseAnother' : 'imports.limits')}
          </Text>
        </Touchable>
      </StepCard>
      <StepCard number={2} title={t('leads.field.source')} isDone={Boolean(sourceId)}>
        <Loaded query={sources}>
          {(all) =>
            all.some(({ active }) => active) ? (
              <Chips
                label={t('leads.field.source')}
                options={optionsOf(all.filter(({ active }) => active))}
                value={sourceId}
                onChange={setSourceId}
              />
            ) : (
              <Text variant="caption">{t('imports.noSources')}</Text>
            )
          }
        </Loaded>
      </StepCard>
      <ErrorBanner error={failure} />
      {progress !== null && <ProgressBar label={t('imports.uploading')} value={progress} />}
      <Button large icon="search-outline" title={t('imports.check')} disabled={!file || !sourceId} onPress={check} />
    </>
  );
}

const styles = StyleSheet.create({
  stepMark: { minWidth: 26, minHeight: 26, borderRadius: radius.round, backgroundColor: colors.primary },
  stepDone: { backgroundColor: tones.green.ink },
  dropZone: {
    gap: space.xs,
    padding: space.xl,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
