import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, layout, space } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { LeadBadges } from './LeadBadges';
import { useStanding } from './useStanding';

/** With a `selection`, a long press or a tap on the initials ticks the lead, and further taps tick others. */
export function LeadRow({ lead, selection }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { role } = useProfile();
  const standing = useStanding(lead);
  const isTicked = Boolean(selection?.has(lead));
  const tick = selection && (() => selection.toggle(lead));
  const holder = { admin: lead.storeName, manager: lead.ownerName ?? t('leads.view.unassigned') }[role];
  const avatar = <Avatar name={lead.name} ticked={isTicked} />;

  return (
    <Card style={[styles.card, isTicked && styles.ticked]} testID="lead-row">
      {tick ? (
        <Touchable role="checkbox" aria-checked={isTicked} label={t('leads.select', lead)} onPress={tick}>
          {avatar}
        </Touchable>
      ) : (
        avatar
      )}
      <Touchable
        style={[layout.grow, layout.tight]}
        onLongPress={tick}
        onPress={selection?.isActive ? tick : () => open('Lead', { id: lead.id })}
      >
        <Text variant="heading" lines={1}>
          {lead.name}
        </Text>
        <View style={layout.wrap}>
          <LeadBadges lead={lead} />
        </View>
        <Text variant="caption" lines={1}>
          {joinParts(holder, lead.model, lead.sourceName)}
        </Text>
        <Text variant="caption" tone={standing.tone} lines={2}>
          {standing.text}
        </Text>
      </Touchable>
      {lead.phone && (
        <IconButton
          icon="call"
          tone="green"
          label={t('leads.callName', lead)}
          onPress={() => openURL(`tel:${lead.phone}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.md,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  ticked: { borderColor: colors.accent },
});
