import { useTranslation } from 'react-i18next';
import { useDownload } from '../utils/useTransfers';
import { ChoiceSheet } from './ChoiceSheet';
import { SheetButton } from './SheetButton';

/** Downloads the list at `url` as Excel or CSV. `name` is the file's, without its extension. */
export function ExportButton({ url, name, params, ...props }) {
  const { t } = useTranslation();
  const download = useDownload();
  const sheet = (close) => (
    <ChoiceSheet
      title={t('export.title')}
      options={['xlsx', 'csv'].map((value) => ({ value, label: t(`export.${value}`) }))}
      onChoose={(format) => download(url, { name: `${name}.${format}`, params: { ...params, format } }).then(close)}
      onClose={close}
    />
  );
  return <SheetButton kind="outline" icon="download-outline" title={t('export.title')} sheet={sheet} {...props} />;
}
