import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { Loaded, LoadFailure } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ServerImage } from '../../components/ServerImage';
import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { printHtml } from '../../lib/print';
import { useOpen } from '../../navigation/AreasContext';
import { useAgreementPage, useCancelTestDrive, useTestDrive } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { LeftToStore } from './LeftToStore';
import { signatureStyles } from './SignatureField';
import { StatusBadge } from './StatusBadge';
import { SurveyAnswers, SurveyInvitation } from './Survey';

function Agreement({ drive }) {
  const { t } = useTranslation();
  const format = useFormat();
  const page = useAgreementPage({ id: drive.id });
  return (
    <Card title={t('screens.Signing')}>
      <Text>{drive.agreement.terms}</Text>
      <Fact label={t('signing.signedBy')} value={drive.agreement.customerName} />
      <Fact label={t('signing.licence')} value={drive.licenceNo} />
      <Fact label={t('signing.signedAt')} value={format.dateTime(drive.signedAt)} />
      <ServerImage
        url={drive.signatureUri}
        label={t('signing.signature')}
        style={signatureStyles.picture}
        resizeMode="contain"
      />
      <LoadFailure query={page} />
      <Button
        kind="outline"
        icon="print-outline"
        title={t('signing.print')}
        disabled={!page.data}
        onPress={() => printHtml(page.data)}
      />
    </Card>
  );
}

export function TestDriveScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { store } = useProfile();
  const { id } = route.params;
  const query = useTestDrive({ id });
  const cancelTestDrive = useCancelTestDrive();
  const { data } = query;

  const sign =
    data?.status === 'booked' &&
    (store ? (
      <Button large icon="pencil-outline" title={t('testDrive.sign')} onPress={() => open('Signing', { id })} />
    ) : (
      <LeftToStore record={data} />
    ));
  const question = (close) => (
    <ConfirmSheet
      title={t('testDrive.cancel')}
      message={t('testDrive.cancelMessage')}
      confirmTitle={t('testDrive.cancel')}
      danger
      onConfirm={() => cancelTestDrive({ id }).then(close)}
      onClose={close}
    />
  );

  return (
    <Screen title={t(`testDrive.kinds.${data?.kind ?? 'drive'}`)} subtitle={data?.leadName} footer={sign} scroll narrow>
      <Loaded query={query}>
        {(drive) => (
          <>
            <Card title={format.dateTime(drive.at)} action={<StatusBadge of="testDrive" status={drive.status} />}>
              <Text variant="figure">{carName(drive)}</Text>
              <Fact label={t('vehicle.colour')} value={drive.colour} />
              <Fact label={t('vehicle.vin')} value={drive.vin} />
              <Fact label={t('roles.consultant')} value={drive.ownerName} />
              <Button kind="outline" title={t('selling.openLead')} onPress={() => open('Lead', { id: drive.leadId })} />
            </Card>
            {drive.status === 'signed' && store && <SurveyInvitation drive={drive} />}
            {drive.satisfaction && <SurveyAnswers scores={drive.satisfaction} />}
            {drive.agreement && <Agreement drive={drive} />}
            {drive.status === 'booked' && <SheetButton kind="danger" title={t('testDrive.cancel')} sheet={question} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
