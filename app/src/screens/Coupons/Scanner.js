import { useIsFocused } from '@react-navigation/native';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { colors, layout, radius, space } from '../../constants/theme';
import { loadBarcodeDecoder } from '../../lib/barcodeDecoder';

const SCANNED = { barcodeTypes: ['qr', 'code128', 'code39', 'ean13', 'datamatrix', 'pdf417', 'aztec'] };
const IS_PHONE = Platform.OS !== 'web';

async function startCamera() {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return canAskAgain ? 'denied' : 'blocked';
  await loadBarcodeDecoder();
  return 'ready';
}

function Viewfinder({ isReady, onScan, onFail }) {
  const { t } = useTranslation();
  const [isLit, setLit] = useState(false);
  return (
    <View style={[layout.centered, styles.viewfinder]} testID="viewfinder">
      {isReady && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isLit}
          barcodeScannerSettings={SCANNED}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onFail}
        />
      )}
      <View style={[layout.centered, styles.target]}>
        {!isReady && <ActivityIndicator color={colors.onDark} aria-label={t('common.loading')} />}
      </View>
      <Text variant="strong" color={colors.onDark} center style={styles.hint}>
        {t('coupons.scan.hint')}
      </Text>
      {isReady && IS_PHONE && (
        <View style={styles.torch}>
          <IconButton
            icon={isLit ? 'flashlight' : 'flashlight-outline'}
            label={t(isLit ? 'coupons.scan.lightOff' : 'coupons.scan.lightOn')}
            onPress={() => setLit(!isLit)}
          />
        </View>
      )}
    </View>
  );
}

/** The camera, on only while its screen is in view. It calls `onScan(text)` for as long as it sees a code. */
export function Scanner({ onScan }) {
  const { t } = useTranslation();
  const isInView = useIsFocused();
  const [camera, setCamera] = useState('starting');
  useEffect(() => {
    if (camera === 'starting' && isInView) startCamera().then(setCamera, () => setCamera('failed'));
  }, [camera, isInView]);

  // The user may come back from Settings having allowed it. Asking again would itself pause an Android app, so this only looks.
  useEffect(() => {
    if (!['denied', 'blocked'].includes(camera) || !IS_PHONE) return;
    const listener = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setCamera('starting');
    });
    return () => listener.remove();
  }, [camera]);

  if (['starting', 'ready'].includes(camera)) {
    return <Viewfinder isReady={camera === 'ready' && isInView} onScan={onScan} onFail={() => setCamera('failed')} />;
  }
  return (
    <Banner icon="videocam-off-outline" text={t(camera === 'failed' ? 'coupons.scan.failed' : 'coupons.scan.denied')}>
      <Button kind="outline" title={t('coupons.scan.tryAgain')} onPress={() => setCamera('starting')} />
      {camera === 'blocked' && (
        <Button kind="outline" title={t('coupons.scan.settings')} onPress={() => Linking.openSettings()} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    minHeight: 300,
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.primaryDark,
  },
  target: { width: 200, height: 200, borderRadius: radius.sheet, borderWidth: 3, borderColor: colors.onDark },
  hint: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    overflow: 'hidden',
    backgroundColor: colors.primaryDark,
  },
  torch: { position: 'absolute', top: space.sm, right: space.sm },
});
