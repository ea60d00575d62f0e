import { useTranslation } from 'react-i18next';
import { isSameName } from '../../../../domain/quote';
import { Banner } from '../../components/Banner';
import { PickerField } from '../../components/form/ChoiceFields';
import { Loaded } from '../../components/QueryStates';
import { useAllVehicles } from '../../redux/endpoints/selling';
import { joinParts } from '../../utils/joinParts';
import { carName } from './carName';

const isFree = (vehicle) => vehicle.status === 'in_stock';

/** Picks one of the unsold vehicles that match `filters`. Those of `wantedModel` come first, and a reserved one last. */
export function VehicleField({ form, filters, wantedModel, noneText }) {
  const { t } = useTranslation();
  const query = useAllVehicles({ ...filters, unsold: true });
  const optionOf = (vehicle) => ({
    value: vehicle.id,
    label: joinParts(carName(vehicle), vehicle.colour),
    detail: joinParts(vehicle.vin, !isFree(vehicle) && t(`vehicle.status.${vehicle.status}`)),
    disabled: !isFree(vehicle),
  });
  const rankOf = (vehicle) => (isFree(vehicle) ? Number(!isSameName(vehicle.model, wantedModel ?? '')) : 2);
  const inOrder = (a, b) => rankOf(a) - rankOf(b) || carName(a).localeCompare(carName(b));
  return (
    <Loaded query={query}>
      {(vehicles) => (
        <>
          {!vehicles.some(isFree) && <Banner tone="orange" text={noneText} />}
          <PickerField
            form={form}
            name="vehicleId"
            label={t('vehicle.one')}
            options={[...vehicles].sort(inOrder).map(optionOf)}
          />
        </>
      )}
    </Loaded>
  );
}
