import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newCodesSchema } from '../../../../domain/schemas/coupons';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipsField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { translateMessage } from '../../lib/i18n';
import { pickFile, SPREADSHEET_TYPES } from '../../lib/pickFile';
import { useGenerateCodes } from '../../redux/endpoints/coupons';
import { useToast } from '../../redux/toast';
import { joinParts } from '../../utils/joinParts';
import { useUpload } from '../../utils/useTransfers';

function ImportResult({ result: { added, skipped, problems }, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('coupons.codes.added', { count: added })}
      onClose={onClose}
      footer={<Button large title={t('common.done')} onPress={onClose} />}
    >
      <Banner
        tone={skipped > 0 ? 'orange' : 'green'}
        text={skipped > 0 ? t('coupons.codes.skipped', { count: skipped }) : t('coupons.codes.noneSkipped')}
      />
      {problems.map(({ row, code, problem }) => (
        <Text key={row}>{joinParts(t('coupons.codes.row', { row }), code, translateMessage(problem))}</Text>
      ))}
    </Sheet>
  );
}

export function AddCodesSheet({ campaign, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const generate = useGenerateCodes();
  const { upload, progress } = useUpload();
  const [{ result, failure }, setImport] = useState({});
  const form = useSaveForm({
    schema: newCodesSchema,
    defaults: { count: 100, use: 'print' },
    async save(values) {
      const { added } = await generate({ ...values, id: campaign.id });
      toast(t('coupons.codes.added', { count: added }));
      onClose();
    },
  });
  const use = form.watch('use');

  async function importFile() {
    const file = await pickFile(SPREADSHEET_TYPES);
    if (!file) return;
    await upload(`/coupon-campaigns/${campaign.id}/imports`, file, { use }).then(
      (answer) => setImport({ result: answer }),
      (error) => setImport({ failure: error }),
    );
  }

  if (result) return <ImportResult result={result} onClose={onClose} />;
  return (
    <EditSheet form={form} title={t('coupons.codes.add')} saveTitle={t('coupons.codes.generate')} onClose={onClose}>
      <ChipsField
        form={form}
        name="use"
        label={t('coupons.codes.for')}
        hint={t(`coupons.codes.useHint.${use}`)}
        options={newCodesSchema.shape.use.options.map((value) => ({ value, label: t(`coupons.codes.use.${value}`) }))}
      />
      <NumberField form={form} name="count" label={t('coupons.codes.count')} hint={t('coupons.codes.countHint')} />
      <Button kind="outline" icon="document-attach-outline" title={t('coupons.codes.import')} onPress={importFile} />
      <Text variant="caption">{t('coupons.codes.importHint')}</Text>
      {progress !== null && <ProgressBar label={t('coupons.codes.import')} value={progress} />}
      <ErrorBanner error={failure} />
    </EditSheet>
  );
}
