import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { useManualCalls } from '../../redux/endpoints/calls';
import { ManualCall } from './ManualCall';

export function ManualCleansingScreen() {
  const { t } = useTranslation();
  const latest = useManualCalls(undefined, { refetchOnMountOrArgChange: true });
  // A list from an earlier visit may start with a lead that has been dealt with since.
  const [openedAt] = useState(Date.now);
  const query = latest.fulfilledTimeStamp >= openedAt ? latest : { ...latest, data: undefined, items: [] };
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [passedIds, setPassedIds] = useState([]);
  const [lastOutcome, setLastOutcome] = useState(null);
  const remaining = items.filter(({ id }) => !passedIds.includes(id));

  // The lead in hand stays put while better ones arrive, or its result would go to the wrong customer.
  const [lead, setLead] = useState(null);
  if (!lead && remaining.length > 0) setLead(remaining[0]);

  useEffect(() => {
    if (remaining.length <= 1 && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [remaining.length, hasNextPage, isFetching, isError, fetchNextPage]);

  function moveOn(outcome) {
    setLastOutcome(outcome);
    setPassedIds([...passedIds, lead.id]);
    setLead(null);
  }

  // A toast would cover the buttons that the next lead needs.
  const done = lastOutcome && <Banner tone="green" icon="checkmark-circle-outline" text={lastOutcome} />;
  if (lead) {
    const count = Math.max(1, remaining.length);
    const subtitle = t('manualCleansing.waiting', { count, shown: `${count}${hasNextPage ? '+' : ''}` });
    return (
      <ManualCall key={lead.id} lead={lead} subtitle={subtitle} onDone={moveOn}>
        {done}
      </ManualCall>
    );
  }
  return (
    <Screen title={t('screens.ManualCleansing')} scroll narrow>
      {done}
      <Loaded query={query}>
        {() => (
          <Empty icon="checkmark-done-outline" title={t('manualCleansing.none')} hint={t('manualCleansing.noneHint')}>
            {items.length > 0 && !isFetching && (
              <Button kind="outline" title={t('manualCleansing.showSkipped')} onPress={() => setPassedIds([])} />
            )}
          </Empty>
        )}
      </Loaded>
    </Screen>
  );
}
