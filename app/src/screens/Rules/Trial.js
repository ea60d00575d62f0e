import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card, Fact } from '../../components/Card';
import { Loaded } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { describeBasis, describeUnreachable, signed } from './wording';

const TYPING_PAUSE_MS = 400;
const SHOWN = 8;

/** Tries `change` once the typing pauses, and answers as a query does. The last answer stays until the next is here. */
function useTrial(send, change) {
  const [answer, setAnswer] = useState({});
  const [attempt, setAttempt] = useState(0);
  const asked = JSON.stringify(change);
  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const next = await send(JSON.parse(asked)).then(
        (data) => ({ data }),
        (error) => ({ error }),
      );
      if (isCurrent) setAnswer(next);
    }, TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [send, asked, attempt]);
  return { ...answer, refetch: () => setAttempt(attempt + 1) };
}

/** What a change would do to recent leads. `Effect` draws the answer. */
export function Trial({ send, change, Effect }) {
  const { t } = useTranslation();
  return (
    <Card title={t('rules.trial.title')} testID="trial">
      <Loaded query={useTrial(send, change)}>
        {(trial) => (
          <>
            <Effect trial={trial} change={change} />
            <Text variant="caption">{describeBasis(trial, t)}</Text>
          </>
        )}
      </Loaded>
    </Card>
  );
}

function Summary({ trial, change, what }) {
  const { t } = useTranslation();
  const matched = change.rule && t('rules.trial.matched', { count: trial.matched });
  return <Text>{[matched, t(`rules.trial.${what}`, { count: trial.changed })].filter(Boolean).join(' ')}</Text>;
}

function Shift({ label, before, after, tone }) {
  const { t } = useTranslation();
  if (before === after) return <Fact label={label} value={after} />;
  return (
    <Fact label={label} tone={tone} value={t('rules.trial.shift', { before, after, by: signed(after - before) })} />
  );
}

export function RatingEffect({ trial, change }) {
  const { t } = useTranslation();
  return (
    <>
      <Summary trial={trial} change={change} what="rerated" />
      {trial.ratings.map(({ rating, ...counts }) => (
        <Shift key={rating} label={t('rules.rating', { rating })} tone="blue" {...counts} />
      ))}
    </>
  );
}

export function DispatchEffect({ trial, change }) {
  const { t } = useTranslation();
  const { stores, unmatched, unreachable } = trial;
  return (
    <>
      <Summary trial={trial} change={change} what="rerouted" />
      {unreachable.slice(0, SHOWN).map((rule) => (
        <Banner
          key={rule.id}
          tone="orange"
          icon="warning-outline"
          text={t(rule.id === (change.id ?? 'draft') ? 'rules.trial.thisRule' : 'rules.trial.otherRule', {
            number: rule.number,
            problem: describeUnreachable(rule, t),
          })}
        />
      ))}
      {stores.slice(0, SHOWN).map(({ storeId, name, ...counts }) => (
        <Shift key={storeId} label={name} tone="blue" {...counts} />
      ))}
      {stores.length > SHOWN && (
        <Text variant="caption">{t('rules.trial.moreStores', { count: stores.length - SHOWN })}</Text>
      )}
      <Shift
        label={t('rules.trial.unmatched')}
        tone={unmatched.after > unmatched.before ? 'red' : 'green'}
        {...unmatched}
      />
    </>
  );
}
