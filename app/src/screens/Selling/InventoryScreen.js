import { useTranslation } from 'react-i18next';
import { VEHICLE_STATUSES } from '../../../../domain/order';
import { isSameCar } from '../../../../domain/quote';
import { MANAGEMENT } from '../../../../domain/roles';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { RecordListScreen } from '../../components/RecordListScreen';
import { SearchBar } from '../../components/SearchBar';
import { Tabs } from '../../components/Tabs';
import { prices, useVehicles } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { StatusBadge } from './StatusBadge';
import { useDecodedVin } from './useDecodedVin';
import { VehicleSheet } from './VehicleSheet';

/** What a whole VIN in the search box tells, whether or not that vehicle is in stock. */
function DecodedVin({ decoded: { make, model, year, isCheckDigitRight } }) {
  const { t } = useTranslation();
  const car = joinParts(make ?? t('vehicle.unknownMake'), model, year);
  return (
    <Banner
      icon="barcode-outline"
      tone={isCheckDigitRight ? 'blue' : 'orange'}
      text={t(isCheckDigitRight ? 'vehicle.decoded' : 'vehicle.decodedInDoubt', { car })}
    />
  );
}

export function InventoryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { role, store } = useProfile();
  const { q, status } = route.params ?? {};
  const decoded = useDecodedVin(q);
  const priceList = prices.useList();
  const canEdit = MANAGEMENT.includes(role);

  function priceOf(vehicle) {
    const listed = priceList.items.find((price) => isSameCar(price, vehicle));
    return listed ? money(listed.basePrice) : priceList.data && t('vehicle.unpriced');
  }
  const badgeOf = (vehicle) => <StatusBadge of="vehicle" status={vehicle.status} />;
  const columns = [
    { title: t('vehicle.one'), flex: 3, cell: (vehicle) => [carName(vehicle), joinParts(vehicle.year, vehicle.make)] },
    { title: t('vehicle.colour'), flex: 2, cell: ({ colour }) => colour },
    { title: t('vehicle.vin'), flex: 4, cell: ({ vin, storeName }) => [vin, !store && storeName] },
    { title: t('common.status'), flex: 2, cell: badgeOf },
    { title: t('quote.basePrice'), flex: 2.5, right: true, cell: priceOf },
  ];
  const tabs = [
    { value: '', label: t('selling.all') },
    ...VEHICLE_STATUSES.map((value) => ({ value, label: t(`vehicle.status.${value}`) })),
  ];
  const narrow = (name) => (value) => navigation.setParams({ [name]: value || undefined });
  const empty =
    q || status
      ? { title: t('vehicle.noMatch'), hint: t('selling.noMatchHint') }
      : { title: t('vehicle.none'), hint: t(canEdit ? 'vehicle.noneHint' : 'vehicle.askManager') };

  return (
    <RecordListScreen
      title={t('screens.Inventory')}
      subtitle={store?.name}
      query={useVehicles({ q: decoded?.vin ?? q, status })}
      canAdd={canEdit}
      canEdit={() => canEdit}
      toolbar={
        <>
          <Tabs options={tabs} value={status ?? ''} onChange={narrow('status')} />
          <SearchBar label={t('vehicle.search')} initialText={q} onSearch={narrow('q')} />
        </>
      }
      header={decoded && <DecodedVin decoded={decoded} />}
      empty={{ icon: 'car-sport-outline', ...empty }}
      editor={(vehicle, close) => <VehicleSheet vehicle={vehicle} onClose={close} />}
      columns={columns}
      row={(vehicle, edit) => (
        <RowCard
          title={carName(vehicle)}
          details={[
            joinParts(vehicle.colour, vehicle.year, vehicle.make, priceOf(vehicle)),
            joinParts(vehicle.vin, !store && vehicle.storeName),
          ]}
          aside={badgeOf(vehicle)}
          onPress={edit}
        />
      )}
    />
  );
}
