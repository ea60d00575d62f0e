import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { OUTCOMES } from '../../../../domain/schemas/intake';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { useOpen } from '../../navigation/AreasContext';
import { useSubmissions } from '../../redux/endpoints/intake';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { OUTCOME_TONES } from './looks';
import { titleOf } from './words';

const FILTERS = ['integrationId', 'importId', 'sourceId', 'from', 'outcome', 'q'];

function OutcomeBadge({ submission: { outcome } }) {
  const { t } = useTranslation();
  return <Badge text={t(`intake.outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />;
}

const Reason = ({ submission: { outcome, reason } }) =>
  reason && (
    <Text variant="caption" tone={outcome === 'rejected' ? 'red' : 'orange'} lines={2}>
      {reason}
    </Text>
  );

/** The log, narrowed by the screen's address. */
export function SubmissionList() {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const navigation = useNavigation();
  const { params } = useRoute();
  const filters = Object.fromEntries(FILTERS.map((name) => [name, params?.[name]]));
  const isNarrowed = Boolean(filters.outcome || filters.q);
  const narrow = (name) => (value) => navigation.setParams({ [name]: value || undefined });
  const senderOf = (submission) => [submission.senderName, t(`intake.format.${submission.format}`)];

  return (
    <>
      <SearchBar label={t('intake.search')} initialText={filters.q} onSearch={narrow('q')} />
      <PagedList
        query={useSubmissions(filters)}
        header={
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Chips
              optional
              label={t('intake.outcomes')}
              options={OUTCOMES.map((value) => ({ value, label: t(`intake.outcome.${value}`) }))}
              value={filters.outcome}
              onChange={narrow('outcome')}
            />
          </ScrollView>
        }
        empty={
          <Empty
            title={t(isNarrowed ? 'intake.noMatch' : 'intake.noSubmissions')}
            hint={t(isNarrowed ? 'intake.noMatchHint' : 'intake.noSubmissionsHint')}
          />
        }
        pressOf={({ id }) =>
          () =>
            open('Submission', { id })
          }
        row={(submission, onPress) => (
          <RowCard
            title={titleOf(submission, t)}
            details={[joinParts(...senderOf(submission)), format.dateTime(submission.receivedAt)]}
            aside={<OutcomeBadge submission={submission} />}
            onPress={onPress}
          >
            <Reason submission={submission} />
          </RowCard>
        )}
        columns={[
          { title: t('common.name'), flex: 2, cell: (submission) => [titleOf(submission, t), submission.externalId] },
          { title: t('intake.sender'), flex: 2, cell: senderOf },
          { title: t('intake.outcomes'), cell: (submission) => <OutcomeBadge submission={submission} /> },
          { title: t('intake.why'), flex: 3, cell: (submission) => <Reason submission={submission} /> },
          { title: t('intake.receivedAt'), flex: 1.4, cell: ({ receivedAt }) => format.dateTime(receivedAt) },
        ]}
      />
    </>
  );
}

export function SubmissionsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Submissions')} subtitle={route.params?.name}>
      <SubmissionList />
    </Screen>
  );
}
