import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OUTCOMES } from '../../../../domain/schemas/intake';
import { Tiles } from '../../components/Tiles';
import { layout } from '../../constants/theme';
import { useFormat } from '../../utils/useFormat';
import { useIsWide } from '../../utils/useIsWide';
import { OUTCOME_TONES } from './looks';

/** How many of `counts` ended each way. With `onOpen(outcome)`, each tile leads to its submissions. */
export function OutcomeTiles({ counts, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tiles = OUTCOMES.map((outcome) => ({
    label: t(`intake.outcome.${outcome}`),
    value: format.number(counts[outcome]),
    tone: counts[outcome] > 0 ? OUTCOME_TONES[outcome] : 'grey',
    onPress: onOpen && (() => onOpen(outcome)),
  }));
  const rows = useIsWide() ? [tiles] : [tiles.slice(0, 2), tiles.slice(2)];
  return (
    <View style={layout.tight}>
      {rows.map((row) => (
        <Tiles key={row[0].label} tiles={row} />
      ))}
    </View>
  );
}
