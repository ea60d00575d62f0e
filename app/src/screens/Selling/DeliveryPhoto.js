import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ServerImage } from '../../components/ServerImage';
import { colors, radius } from '../../constants/theme';

export function DeliveryPhoto({ order }) {
  const { t } = useTranslation();
  if (!order.deliveryPhotoUri) return null;
  return (
    <ServerImage url={order.deliveryPhotoUri} label={t('delivery.photo')} style={styles.photo} resizeMode="contain" />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 220, borderRadius: radius.control, backgroundColor: colors.page },
});
