import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IMPORT_FIELDS } from '../../../../domain/schemas/intake';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Picker } from '../../components/Picker';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { translateMessage } from '../../lib/i18n';
import { useRemapImport } from '../../redux/endpoints/intake';
import { useToast } from '../../redux/toast';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { OutcomeTiles } from './OutcomeTiles';

export function RowProblems({ title, problems, children }) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {problems.map(({ rowNumber, reason, isRefused = true }) => (
        <View key={rowNumber}>
          <Text variant="strong" tone={isRefused ? 'red' : 'orange'}>
            {t(isRefused ? 'imports.rowRefused' : 'imports.rowKept', { rowNumber })}
          </Text>
          <Text variant="caption">{reason}</Text>
        </View>
      ))}
      {children}
    </Card>
  );
}

/** What the import would do, from a check of every row. */
export function ImportPreview({ fileImport: { preview, storeId } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { toCall, withDeadline, leads, problems } = preview;
  return (
    <>
      <Card title={t('imports.whatWillHappen')}>
        <OutcomeTiles counts={preview} />
        <Banner
          tone={toCall > 0 ? 'orange' : 'grey'}
          icon="headset-outline"
          text={t(storeId ? 'imports.toCallInStore' : 'imports.toCall', { count: toCall })}
        />
        {withDeadline > 0 && (
          <Banner tone="orange" icon="alarm-outline" text={t('imports.withDeadline', { count: withDeadline })} />
        )}
      </Card>
      {leads.length > 0 && (
        <Card title={t('imports.firstLeads')}>
          {leads.map(({ name, phone, email, model, budget }, index) => (
            <View key={index}>
              <Text variant="strong">{name ?? t('intake.unnamed')}</Text>
              <Text variant="caption">
                {joinParts(phone && format.phone(phone), email, model, budget && format.money(budget))}
              </Text>
            </View>
          ))}
        </Card>
      )}
      {problems.length > 0 && <RowProblems title={t('imports.firstProblems')} problems={problems} />}
    </>
  );
}

/** Each column of the file, and the field that it fills. */
export function ColumnsCard({ fileImport: { id, headings, example, mapping } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const remap = useRemapImport();
  const options = IMPORT_FIELDS.map((value) => ({ value, label: t(`intake.field.${value}`) }));

  function choose(column, field) {
    const others = Object.entries(mapping).filter(([, index]) => index !== column);
    const changed = Object.fromEntries(field ? [...others, [field, column]] : others);
    remap({ id, mapping: changed }).catch((error) => toast(translateMessage(error.message), 'red'));
  }
  return (
    <Card title={t('imports.columns')}>
      {headings.map((heading, column) => {
        const label = heading || t('imports.column', { number: column + 1 });
        return (
          <View key={column} style={layout.row}>
            <View style={layout.grow}>
              <Text variant="strong" lines={2}>
                {label}
              </Text>
              <Text variant="caption" lines={1}>
                {example[column]}
              </Text>
            </View>
            <View style={layout.grow}>
              <Picker
                label={label}
                options={options}
                noneLabel={t('imports.leaveOut')}
                value={IMPORT_FIELDS.find((field) => mapping[field] === column)}
                onChange={(field) => choose(column, field)}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}
