import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { driverSigningSchema, signingSchema } from '../../../../domain/schemas/selling';
import { Card, Fact } from '../../components/Card';
import { FormScreen, WhenLoaded } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Text } from '../../components/Text';
import { useSignTestDrive, useTerms, useTestDrive } from '../../redux/endpoints/selling';
import { joinParts } from '../../utils/joinParts';
import { carName } from './carName';
import { SignatureField } from './SignatureField';

function SigningForm({ drive, terms, onSigned }) {
  const { t } = useTranslation();
  const signTestDrive = useSignTestDrive();
  const form = useSaveForm({
    schema: drive.kind === 'drive' ? driverSigningSchema : signingSchema,
    defaults: { terms, licenceNo: null, signature: null },
    save: (values) => signTestDrive({ ...values, id: drive.id }).then(onSigned),
  });

  const { setValue } = form;
  // A signature holds only for the words that were above it.
  useEffect(() => {
    setValue('terms', terms);
    setValue('signature', null);
  }, [terms, setValue]);

  return (
    <FormScreen form={form} title={t('screens.Signing')} subtitle={drive.leadName} saveTitle={t('signing.save')}>
      <Card title={drive.storeName}>
        <Fact label={t('vehicle.one')} value={joinParts(carName(drive), drive.colour)} />
        <Text>{terms}</Text>
      </Card>
      <Card>
        {drive.kind === 'drive' && (
          <TextField
            form={form}
            name="licenceNo"
            label={t('signing.licence')}
            autoCapitalize="characters"
            autoCorrect={false}
            nullable
          />
        )}
        <SignatureField form={form} />
      </Card>
    </FormScreen>
  );
}

export function SigningScreen({ route, navigation }) {
  const { t } = useTranslation();
  const [drive, terms] = [useTestDrive({ id: route.params.id }), useTerms()];
  return (
    <WhenLoaded title={t('screens.Signing')} queries={[drive, terms]}>
      {() => (
        <SigningForm
          drive={drive.data}
          terms={terms.data.terms}
          onSigned={({ id }) => navigation.popTo('TestDrive', { id })}
        />
      )}
    </WhenLoaded>
  );
}
