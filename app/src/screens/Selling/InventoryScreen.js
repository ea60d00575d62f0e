import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VEHICLE_STATUSES } from '../../../../domain/order';
import { MANAGEMENT } from '../../../../domain/roles';
import { RowCard } from '../../components/Card';
import { RecordListScreen } from '../../components/RecordListScreen';
import { SearchBar } from '../../components/SearchBar';
import { Tabs } from '../../components/Tabs';
import { useVehicles } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { carName } from './carName';
import { StatusBadge } from './StatusBadge';
import { VehicleSheet } from './VehicleSheet';

export function InventoryScreen() {
  const { t } = useTranslation();
  const { role, store } = useProfile();
  const [q, setSearch] = useState('');
  const [status, setStatus] = useState('');
  const canEdit = MANAGEMENT.includes(role);
  const tabs = [
    { value: '', label: t('selling.all') },
    ...VEHICLE_STATUSES.map((value) => ({ value, label: t(`vehicle.status.${value}`) })),
  ];
  const empty =
    q || status
      ? { title: t('vehicle.noMatch'), hint: t('vehicle.noMatchHint') }
      : { title: t('vehicle.none'), hint: t(canEdit ? 'vehicle.noneHint' : 'vehicle.askManager') };

  return (
    <RecordListScreen
      title={t('screens.Inventory')}
      subtitle={store?.name}
      query={useVehicles({ q, status })}
      canAdd={canEdit}
      toolbar={
        <>
          <SearchBar label={t('vehicle.search')} initialText={q} onSearch={setSearch} />
          <Tabs options={tabs} value={status} onChange={setStatus} />
        </>
      }
      empty={{ icon: 'car-sport-outline', ...empty }}
      editor={(vehicle, close) => <VehicleSheet vehicle={vehicle} onClose={close} />}
      row={(vehicle, edit) => (
        <RowCard
          title={carName(vehicle)}
          details={[
            joinParts(vehicle.colour, vehicle.year, vehicle.make),
            joinParts(vehicle.vin, !store && vehicle.storeName),
          ]}
          aside={<StatusBadge of="vehicle" status={vehicle.status} />}
          onPress={canEdit ? edit : undefined}
        />
      )}
    />
  );
}
