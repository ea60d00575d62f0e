import { useTranslation } from 'react-i18next';
import { storeSchema } from '../../../../domain/schemas/accounts';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { ToggleField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { RecordListScreen } from '../../components/RecordListScreen';
import { SearchBar } from '../../components/SearchBar';
import { useAddStore, useChangeStore, useStores } from '../../redux/endpoints/accounts';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { useSearched } from '../../utils/useSearched';
import { describeWeek, OpeningHoursField } from './OpeningHoursField';

const NEW_STORE = {
  name: '',
  region: '',
  discountThreshold: null,
  timeZone: null,
  dailyCap: null,
  openingHours: null,
  active: true,
};

function StoreSheet({ store, onClose }) {
  const { t } = useTranslation();
  const [addStore, changeStore] = [useAddStore(), useChangeStore()];
  const form = useSaveForm({
    schema: storeSchema,
    defaults: { ...NEW_STORE, ...store },
    save: (values) => (store.id ? changeStore({ ...values, id: store.id }) : addStore(values)).then(onClose),
  });
  return (
    <EditSheet form={form} title={store.name ?? t('stores.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} />
      <TextField form={form} name="region" label={t('leads.field.region')} />
      <NumberField
        form={form}
        name="discountThreshold"
        label={t('stores.threshold')}
        hint={t('stores.thresholdHint')}
      />
      <TextField
        form={form}
        name="timeZone"
        label={t('locale.timeZone')}
        hint={t('stores.timeZoneHint')}
        autoCapitalize="none"
        nullable
      />
      <NumberField form={form} name="dailyCap" label={t('rules.field.dailyCap')} hint={t('stores.capHint')} />
      <OpeningHoursField form={form} />
      <ToggleField form={form} name="active" label={t('common.active')} hint={t('stores.activeHint')} />
    </EditSheet>
  );
}

export function StoresScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [stores, onSearch] = useSearched(useStores(), ({ name, region }) => `${name} ${region}`);
  const hoursOf = ({ openingHours }) => openingHours && describeWeek(openingHours, t);
  const badgeOf = ({ active }) => !active && <Badge text={t('common.inactive')} />;
  return (
    <RecordListScreen
      title={t('screens.Stores')}
      query={stores}
      toolbar={onSearch && <SearchBar label={t('stores.search')} initialText={stores.search} onSearch={onSearch} />}
      empty={
        stores.search
          ? { title: t('stores.noMatch') }
          : { icon: 'storefront-outline', title: t('stores.none'), hint: t('stores.noneHint') }
      }
      editor={(store, close) => <StoreSheet store={store} onClose={close} />}
      columns={[
        { title: t('common.name'), flex: 2, cell: (store) => store.name },
        { title: t('leads.field.region'), cell: (store) => [store.region, store.timeZone] },
        { title: t('rules.field.openingHours'), flex: 2, cell: hoursOf },
        { title: t('stores.threshold'), right: true, cell: (store) => format.money(store.discountThreshold) },
        { title: t('rules.field.dailyCap'), right: true, cell: (store) => store.dailyCap },
        { title: t('common.status'), cell: (store) => badgeOf(store) || t('common.active') },
      ]}
      row={(store, edit) => (
        <RowCard
          icon="storefront-outline"
          tone="teal"
          title={store.name}
          details={[
            joinParts(store.region, store.timeZone),
            t('stores.thresholdLine', { amount: format.money(store.discountThreshold) }),
            hoursOf(store),
            store.dailyCap !== null && t('stores.capLine', { count: store.dailyCap }),
          ]}
          aside={badgeOf(store)}
          onPress={edit}
        />
      )}
    />
  );
}
