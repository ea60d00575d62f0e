import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { SheetButton } from '../../components/SheetButton';
import { useDownload } from '../../utils/useTransfers';

export function ExportButton({ url, name, params, ...props }) {
  const { t } = useTranslation();
  const download = useDownload();
  const sheet = (close) => (
    <ChoiceSheet
      title={t('coupons.export.title')}
      options={['xlsx', 'csv'].map((value) => ({ value, label: t(`coupons.export.${value}`) }))}
      onChoose={(format) => download(url, { name: `${name}.${format}`, params: { ...params, format } }).then(close)}
      onClose={close}
    />
  );
  return (
    <SheetButton kind="outline" icon="download-outline" title={t('coupons.export.title')} sheet={sheet} {...props} />
  );
}
