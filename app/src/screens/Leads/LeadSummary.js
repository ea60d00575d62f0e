import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, Fact } from '../../components/Card';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { describeRatingRule, signed } from '../Rules/wording';
import { LeadBadges } from './LeadBadges';
import { useStanding } from './useStanding';

const FITS_THE_HEADER = 20;

/** `lastNoted` is the timeline's latest follow-up with a note. */
export function LeadSummary({ lead, lastNoted }) {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = useStanding(lead);
  return (
    <Card>
      <View style={layout.row}>
        <Avatar name={lead.name} size={52} />
        <View style={[layout.grow, layout.tight]}>
          <View style={layout.wrap}>
            <LeadBadges lead={lead} />
          </View>
          <Text variant="strong" tone={standing.tone}>
            {standing.text}
          </Text>
        </View>
      </View>
      {lead.nextFollowUpAt && (
        <>
          <Fact label={t('leads.field.deadline')} value={format.dateTime(lead.nextFollowUpAt)} />
          <Fact
            label={t('leads.field.missesLeft')}
            value={lead.maxMisses && Math.max(1, lead.maxMisses - lead.misses)}
          />
        </>
      )}
      {lastNoted && (
        <View>
          <Text variant="caption">
            {joinParts(t(`timeline.followedUp.${lastNoted.data.kind}`), format.relative(lastNoted.at))}
          </Text>
          <Text lines={3}>{lastNoted.data.note}</Text>
        </View>
      )}
    </Card>
  );
}

export function LeadFacts({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = {
    name: lead.name.length > FITS_THE_HEADER ? lead.name : null,
    phone: [lead.phone, ...(lead.otherPhones ?? [])].filter(Boolean).map(format.phone).join('\n'),
    email: lead.email,
    model: lead.model,
    budget: lead.budget === null ? null : format.money(lead.budget),
    source: lead.sourceName,
    campaign: lead.campaign,
    region: lead.region,
    store: lead.storeName,
    owner: lead.ownerName,
  };
  return (
    <Card title={t('leads.details')}>
      {Object.entries(facts).map(([name, value]) => (
        <Fact key={name} label={t(`leads.field.${name}`)} value={value} />
      ))}
      {lead.notes && <Text selectable>{lead.notes}</Text>}
      {lead.tags.length > 0 && (
        <View style={layout.wrap}>
          {lead.tags.map((tag) => (
            <Badge key={tag} text={tag} tone="blue" />
          ))}
        </View>
      )}
    </Card>
  );
}

export function ScoreBreakdown({ lead }) {
  const { t } = useTranslation();
  const labelOf = (part) => (part.source ? t('leads.scoreSource', part) : describeRatingRule(part, t));
  return (
    <Card title={t('leads.whyThisScore')}>
      {lead.scoreParts.map((part, index) => (
        <Fact key={index} label={labelOf(part)} value={signed(part.points)} tone={part.points < 0 ? 'red' : 'green'} />
      ))}
      <Fact label={t('leads.scoreTotal')} value={t('leads.ratingAndScore', lead)} strong />
    </Card>
  );
}
