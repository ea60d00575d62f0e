import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/QueryStates';
import { useReportBreakdown } from '../../redux/endpoints/reports';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { Bars } from './Bars';
import { useWording } from './useWording';

const SHOWN_AT_A_TIME = 10;

/** The report for each store, or in one store for each consultant. A tap narrows the report to that one. */
export function Breakdown({ name, measure, tone, filters, onNarrow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);

  function noteOf(measures) {
    const others = Object.entries(measures)
      .filter(([other]) => other !== measure)
      .map(([other, figure]) => {
        const summary = wording.summary(figure);
        const label = t(`reports.measure.${other}.name`);
        return t(summary ? 'reports.figureWithSummary' : 'reports.figure', {
          label,
          number: format.number(figure.count),
          summary,
        });
      });
    return joinParts(wording.summary(measures[measure]), ...others);
  }

  const barOf = (by, party) => ({
    key: String(party.id),
    label: party.name ?? t(`reports.nobody.${by}`),
    count: party.measures[measure].count,
    note: noteOf(party.measures),
    tone,
    onPress: party.id ? () => onNarrow({ [`${by}Id`]: party.id }) : undefined,
  });

  return (
    <Loaded query={useReportBreakdown({ ...filters.query, name, measure })}>
      {({ by, items }) =>
        items.length > 0 && (
          <Card title={t(`reports.by.${by}`)}>
            <Bars bars={items.slice(0, shown).map((party) => barOf(by, party))} />
            {items.length > shown && (
              <Button kind="link" title={t('reports.showMore')} onPress={() => setShown(shown * 3)} />
            )}
          </Card>
        )
      }
    </Loaded>
  );
}
