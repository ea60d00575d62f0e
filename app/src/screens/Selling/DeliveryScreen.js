import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DELIVERY_CHECKLIST } from '../../../../domain/order';
import { deliverySchema } from '../../../../domain/schemas/selling';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { FormScreen, WhenLoaded } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, layout } from '../../constants/theme';
import { CAMERA_DENIED, takePhoto } from '../../lib/photo';
import { deliveryPhotoAddress, useDeliverOrder, useOrder } from '../../redux/endpoints/selling';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { useUpload } from '../../utils/useTransfers';
import { carName } from './carName';
import { DeliveryPhoto } from './DeliveryPhoto';

function Checklist({ value: done, onChange }) {
  const { t } = useTranslation();
  return DELIVERY_CHECKLIST.map((item) => {
    const isDone = done.includes(item);
    const toggle = () => onChange(isDone ? done.filter((other) => other !== item) : [...done, item]);
    return (
      <Touchable key={item} role="checkbox" aria-checked={isDone} style={layout.row} onPress={toggle}>
        <Icon name={isDone ? 'checkbox' : 'square-outline'} size={26} color={isDone ? colors.accent : colors.muted} />
        <Text style={layout.grow}>{t(`delivery.items.${item}`)}</Text>
      </Touchable>
    );
  });
}

function PhotoStep({ form, order }) {
  const { t } = useTranslation();
  const { upload, progress } = useUpload();
  const [isDenied, setDenied] = useState(false);

  async function addPhoto() {
    const photo = await takePhoto();
    setDenied(photo === CAMERA_DENIED);
    if (photo === CAMERA_DENIED) form.setValue('photoNote', t('delivery.deniedNote'), { shouldValidate: true });
    else if (photo) await upload(deliveryPhotoAddress(order.id), photo);
  }
  return (
    <Card title={t('delivery.photo')}>
      <DeliveryPhoto order={order} />
      {progress !== null && <ProgressBar label={t('delivery.uploading')} value={progress} />}
      {isDenied && <Banner tone="orange" icon="camera-outline" text={t('delivery.denied')} />}
      <Button
        kind="outline"
        icon="camera-outline"
        title={t(order.photoId ? 'delivery.retake' : 'delivery.take')}
        onPress={addPhoto}
      />
      {!order.photoId && <TextField form={form} name="photoNote" label={t('delivery.whyNoPhoto')} nullable />}
    </Card>
  );
}

function DeliveryForm({ order, onDelivered }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const deliverOrder = useDeliverOrder();
  const form = useSaveForm({
    schema: deliverySchema,
    defaults: { checklist: [], photoNote: null },
    save: (values) => deliverOrder({ ...values, id: order.id }).then(onDelivered),
  });
  return (
    <FormScreen
      form={form}
      title={t('screens.Delivery')}
      subtitle={joinParts(order.leadName, carName(order))}
      saveTitle={t('delivery.complete')}
    >
      <Card>
        <Fact label={t('vehicle.vin')} value={order.vin} />
        <Fact label={t('order.amountDue')} value={money(order.amountDue)} strong />
      </Card>
      <Card title={t('delivery.checklist')}>
        <Field form={form} name="checklist">
          {({ value, onChange }) => <Checklist value={value} onChange={onChange} />}
        </Field>
      </Card>
      <PhotoStep form={form} order={order} />
      <Text variant="caption">{t('delivery.final')}</Text>
    </FormScreen>
  );
}

export function DeliveryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const order = useOrder({ id: route.params.id });
  return (
    <WhenLoaded title={t('screens.Delivery')} queries={[order]}>
      {() => <DeliveryForm order={order.data} onDelivered={({ id }) => navigation.popTo('Order', { id })} />}
    </WhenLoaded>
  );
}
