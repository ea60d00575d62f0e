import { useTranslation } from 'react-i18next';
import { OUTCOMES } from '../../../../domain/schemas/intake';
import { Tiles } from '../../components/Tiles';
import { OUTCOME_TONES } from './looks';

/** How many of `counts` ended each way. With `onOpen(outcome)`, each tile leads to its submissions. */
export function OutcomeTiles({ counts, onOpen }) {
  const { t } = useTranslation();
  const tiles = OUTCOMES.map((outcome) => ({
    label: t(`intake.outcome.${outcome}`),
    value: counts[outcome],
    tone: counts[outcome] > 0 ? OUTCOME_TONES[outcome] : 'grey',
    onPress: onOpen && (() => onOpen(outcome)),
  }));
  return <Tiles tiles={tiles} />;
}
