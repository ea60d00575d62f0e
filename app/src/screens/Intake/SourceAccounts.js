import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { dayOf, shiftDay } from '../../../../domain/calendar';
import { Banner } from '../../components/Banner';
import { Card, Fact } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { ProgressBar } from '../../components/ProgressBar';
import { Empty, Loaded } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useSourceAccounts } from '../../redux/endpoints/intake';
import { useFormat } from '../../utils/useFormat';
import { usePeriod } from '../../utils/usePeriod';
import { OutcomeTiles } from './OutcomeTiles';

const PERIODS_IN_DAYS = [1, 7, 30];
const STAGE_TONES = { valid: 'teal', dispatched: 'blue', converted: 'green' };

function AccountCard({ account, from }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { sourceId, name, received, created, quiet } = account;
  return (
    <Card>
      <View style={layout.row}>
        <Text variant="heading" role="heading" aria-level={2} style={layout.grow}>
          {name}
        </Text>
        <Text variant="strong">{t('intake.received', { total: format.number(received) })}</Text>
      </View>
      {quiet.map(({ id, name: system, lastReceivedAt }) => (
        <Banner
          key={id}
          tone="orange"
          icon="moon-outline"
          text={t(lastReceivedAt ? 'intake.quietSince' : 'intake.neverSent', {
            system,
            when: lastReceivedAt && format.dateTime(lastReceivedAt),
          })}
        />
      ))}
      <OutcomeTiles counts={account} onOpen={(outcome) => open('Submissions', { sourceId, outcome, from, name })} />
      {created > 0 && <Text variant="overline">{t('intake.ofCreated')}</Text>}
      {created > 0 &&
        Object.entries(STAGE_TONES).map(([stage, tone]) => (
          <View key={stage} style={layout.tight}>
            <Fact
              label={t(`intake.stage.${stage}`)}
              value={t('intake.share', {
                total: format.number(account[stage]),
                percent: Math.round((100 * account[stage]) / created),
              })}
            />
            <ProgressBar label={t(`intake.stage.${stage}`)} value={account[stage] / created} tone={tone} />
          </View>
        ))}
    </Card>
  );
}

export function SourceAccounts() {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const [days, setDays] = usePeriod(PERIODS_IN_DAYS);
  const from = shiftDay(dayOf(new Date(), timeZone), 1 - days);
  return (
    <ScrollView contentContainerStyle={layout.content} tabIndex={0}>
      <Chips
        label={t('intake.period')}
        options={PERIODS_IN_DAYS.map((count) => ({ value: count, label: t('intake.lastDays', { count }) }))}
        value={days}
        onChange={setDays}
      />
      <Loaded query={useSourceAccounts({ from })}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="git-network-outline" title={t('intake.noSources')} hint={t('integrations.noneHint')} />
          ) : (
            items.map((account) => <AccountCard key={account.sourceId} account={account} from={from} />)
          )
        }
      </Loaded>
    </ScrollView>
  );
}
