import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { colors, layout } from '../constants/theme';
import { useImageSource } from '../lib/useImageSource';
import { Icon } from './Icon';

/** An image at one of the server's addresses, fetched as the signed-in user. `style` must give its size. */
export function ServerImage({ url, label, style, resizeMode = 'cover' }) {
  const { t } = useTranslation();
  const { source, error } = useImageSource(url);
  const [brokenUrl, setBrokenUrl] = useState(null);

  if (error || brokenUrl === url) {
    return (
      <View style={[style, layout.centered]} role="img" aria-label={t('files.imageFailed')}>
        <Icon name="cloud-offline-outline" size={28} />
      </View>
    );
  }
  if (!source) return <ActivityIndicator style={style} color={colors.accent} aria-label={t('common.loading')} />;
  return (
    <Image source={source} style={style} resizeMode={resizeMode} aria-label={label} onError={() => setBrokenUrl(url)} />
  );
}
