import { useState } from 'react';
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

export const titleOf = ({ fields, externalId }, t) =>
  String(fields.name || fields.phone || fields.email || externalId || t('intake.unnamed'));

function SubmissionRow({ submission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { id, outcome, reason, senderName, receivedAt } = submission;
  return (
    <RowCard
      title={titleOf(submission, t)}
      details={[joinParts(senderName, t(`intake.format.${submission.format}`)), format.dateTime(receivedAt)]}
      aside={<Badge text={t(`intake.outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />}
      onPress={() => open('Submission', { id })}
    >
      {reason && (
        <Text variant="caption" tone={outcome === 'rejected' ? 'red' : 'orange'} lines={2}>
          {reason}
        </Text>
      )}
    </RowCard>
  );
}

export function SubmissionList({ filters }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(filters?.outcome ?? null);
  const [q, setQ] = useState('');
  return (
    <>
      <SearchBar label={t('intake.search')} initialText={q} onSearch={setQ} />
      <PagedList
        query={useSubmissions({ ...filters, outcome, q })}
        header={
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Chips
              optional
              label={t('intake.outcomes')}
              options={OUTCOMES.map((value) => ({ value, label: t(`intake.outcome.${value}`) }))}
              value={outcome}
              onChange={setOutcome}
            />
          </ScrollView>
        }
        empty={
          <Empty
            title={t(outcome || q ? 'intake.noMatch' : 'intake.noSubmissions')}
            hint={t(outcome || q ? 'intake.noMatchHint' : 'intake.noSubmissionsHint')}
          />
        }
        row={(submission) => <SubmissionRow submission={submission} />}
      />
    </>
  );
}

export function SubmissionsScreen({ route }) {
  const { t } = useTranslation();
  const { name, ...filters } = route.params ?? {};
  return (
    <Screen title={t('screens.Submissions')} subtitle={name}>
      <SubmissionList filters={filters} />
    </Screen>
  );
}
