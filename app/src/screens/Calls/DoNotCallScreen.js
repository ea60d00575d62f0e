import { useTranslation } from 'react-i18next';
import { doNotCallSchema } from '../../../../domain/schemas/packages';
import { RowCard } from '../../components/Card';
import { EditSheet } from '../../components/form/EditSheet';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { RecordListScreen } from '../../components/RecordListScreen';
import { SearchBar } from '../../components/SearchBar';
import { ConfirmSheet } from '../../components/Sheet';
import { useDoNotCallList, useListNumber, useUnlistNumber } from '../../redux/endpoints/calls';
import { useFormat } from '../../utils/useFormat';

function AddSheet({ onClose }) {
  const { t } = useTranslation();
  const listNumber = useListNumber();
  const form = useSaveForm({
    schema: doNotCallSchema,
    defaults: { phone: '' },
    save: (values) => listNumber(values).then(onClose),
  });
  return (
    <EditSheet form={form} title={t('doNotCall.add')} onClose={onClose}>
      <TextField
        form={form}
        name="phone"
        label={t('leads.field.phone')}
        hint={t('doNotCall.effect')}
        keyboardType="phone-pad"
      />
    </EditSheet>
  );
}

function RemoveSheet({ phone, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unlist = useUnlistNumber();
  return (
    <ConfirmSheet
      danger
      title={t('doNotCall.askRemove', { phone: format.phone(phone) })}
      message={t('doNotCall.removeHint')}
      confirmTitle={t('common.remove')}
      onConfirm={() => unlist({ phone }).then(onClose)}
      onClose={onClose}
    />
  );
}

export function DoNotCallScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const q = route.params?.q;
  return (
    <RecordListScreen
      title={t('screens.DoNotCall')}
      query={useDoNotCallList({ q })}
      keyOf={({ phone }) => phone}
      toolbar={
        <SearchBar
          label={t('doNotCall.search')}
          initialText={q}
          onSearch={(text) => navigation.setParams({ q: text || undefined })}
        />
      }
      empty={{
        icon: 'hand-left-outline',
        title: t(q ? 'doNotCall.noMatch' : 'doNotCall.none'),
        hint: t('doNotCall.noneHint'),
      }}
      editor={({ phone }, close) =>
        phone ? <RemoveSheet phone={phone} onClose={close} /> : <AddSheet onClose={close} />
      }
      columns={[
        { title: t('leads.field.phone'), cell: ({ phone }) => format.phone(phone) },
        { title: t('doNotCall.added'), cell: ({ addedAt }) => format.dateTime(addedAt) },
      ]}
      row={({ phone, addedAt }, remove) => (
        <RowCard
          icon="hand-left-outline"
          tone="red"
          title={format.phone(phone)}
          details={[t('doNotCall.since', { time: format.dateTime(addedAt) })]}
          onPress={remove}
        />
      )}
    />
  );
}
