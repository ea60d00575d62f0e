import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, space, tones } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useOutbox } from '../../redux/outbox';

/** Says that changes are unsent, for as long as any is, and opens them. */
export function OutboxStrip({ style }) {
  const { t } = useTranslation();
  const open = useOpen();
  const entries = useOutbox();
  if (entries.length === 0) return null;

  const parked = entries.filter(({ refusal }) => refusal).length;
  const tone = parked > 0 ? 'red' : 'orange';
  const { ink, tint } = tones[tone];
  return (
    <Touchable style={[layout.row, styles.strip, { backgroundColor: tint }, style]} onPress={() => open('Outbox')}>
      <Icon name={parked > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'} color={ink} />
      <Text variant="strong" tone={tone} style={layout.grow}>
        {parked > 0 ? t('outbox.parked', { count: parked }) : t('outbox.waiting', { count: entries.length })}
      </Text>
      <Icon name="chevron-forward" size={16} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: space.lg } });
