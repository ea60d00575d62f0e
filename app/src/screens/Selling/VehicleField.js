import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PickerField } from '../../components/form/ChoiceFields';
import { Loaded } from '../../components/QueryStates';
import { useAllVehicles } from '../../redux/endpoints/selling';
import { joinParts } from '../../utils/joinParts';
import { carName } from './carName';

const isFree = (vehicle) => vehicle.status === 'in_stock';

/** Picks one of the unsold vehicles that match `filters`. A reserved one is listed last, and cannot be chosen. */
export function VehicleField({ form, filters, noneText }) {
  const { t } = useTranslation();
  const query = useAllVehicles({ ...filters, unsold: true });
  const optionOf = (vehicle) => ({
    value: vehicle.id,
    label: joinParts(carName(vehicle), vehicle.colour),
    detail: joinParts(vehicle.vin, !isFree(vehicle) && t(`vehicle.status.${vehicle.status}`)),
    disabled: !isFree(vehicle),
  });
  return (
    <Loaded query={query}>
      {(vehicles) => (
        <>
          {!vehicles.some(isFree) && <Banner tone="orange" text={noneText} />}
          <PickerField
            form={form}
            name="vehicleId"
            label={t('vehicle.one')}
            options={[...vehicles].sort((a, b) => isFree(b) - isFree(a)).map(optionOf)}
          />
        </>
      )}
    </Loaded>
  );
}
