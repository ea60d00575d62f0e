import { useTranslation } from 'react-i18next';
import { bookingSchema } from '../../../../domain/schemas/selling';
import { DRIVE_KINDS } from '../../../../domain/test-drive';
import { Card } from '../../components/Card';
import { ChipsField } from '../../components/form/ChoiceFields';
import { DateTimeField } from '../../components/form/DateFields';
import { FormScreen, WhenLoaded } from '../../components/form/FormScreen';
import { useSaveForm } from '../../components/form/useSaveForm';
import { useLead } from '../../redux/endpoints/leads';
import { useBookTestDrive } from '../../redux/endpoints/selling';
import { VehicleField } from './VehicleField';

function BookingForm({ lead, onBooked }) {
  const { t } = useTranslation();
  const bookTestDrive = useBookTestDrive();
  const form = useSaveForm({
    schema: bookingSchema,
    // Most test drives are for a customer who is in the showroom now.
    defaults: { leadId: lead.id, vehicleId: null, kind: 'drive', at: new Date().toISOString() },
    save: (values) => bookTestDrive(values).then(onBooked),
  });
  const kinds = DRIVE_KINDS.map((value) => ({ value, label: t(`testDrive.kinds.${value}`) }));
  return (
    <FormScreen form={form} title={t('screens.Booking')} subtitle={lead.name} saveTitle={t('testDrive.book')}>
      <Card>
        <ChipsField
          form={form}
          name="kind"
          label={t('testDrive.kind')}
          hint={t('testDrive.kindHint')}
          options={kinds}
        />
        <VehicleField
          form={form}
          filters={{ storeId: lead.storeId }}
          wantedModel={lead.model}
          noneText={t('testDrive.noVehicle')}
        />
        <DateTimeField form={form} name="at" label={t('testDrive.time')} />
      </Card>
    </FormScreen>
  );
}

export function BookingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const lead = useLead({ id: route.params.leadId });
  return (
    <WhenLoaded title={t('screens.Booking')} queries={[lead]}>
      {() => <BookingForm lead={lead.data} onBooked={({ id }) => navigation.replace('TestDrive', { id })} />}
    </WhenLoaded>
  );
}
