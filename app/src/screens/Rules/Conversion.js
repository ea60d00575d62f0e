import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Loaded } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { RATING_TONES } from '../../constants/leadLooks';
import { layout } from '../../constants/theme';
import { describeBasis } from './wording';

const rateOf = ({ leads, converted }) => (leads > 0 ? converted / leads : 0);
const percentOf = (tally) => Math.round(rateOf(tally) * 1000) / 10;

/** "12.5% of 40 leads converted". Nothing while the figures load. */
export const describeConversion = (tally, t) =>
  tally && t('rules.conversion.line', { count: tally.leads, percent: percentOf(tally) });

export function ConversionByRating({ query }) {
  const { t } = useTranslation();
  return (
    <Card title={t('rules.conversion.title')}>
      <Loaded query={query}>
        {({ ratings, overall, ...basis }) => (
          <>
            {ratings.map((tally) => (
              <View key={tally.rating} style={layout.tight}>
                <Fact label={t('rules.rating', tally)} value={describeConversion(tally, t)} />
                <ProgressBar
                  label={t('rules.rating', tally)}
                  tone={RATING_TONES[tally.rating]}
                  value={rateOf(tally) / (Math.max(...ratings.map(rateOf)) || 1)}
                />
              </View>
            ))}
            <Text variant="caption">
              {t('rules.conversion.hint', { basis: describeBasis(basis, t), percent: percentOf(overall) })}
            </Text>
          </>
        )}
      </Loaded>
    </Card>
  );
}
