import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, layout, space } from '../../constants/theme';
import { joinParts } from '../../utils/joinParts';
import { CallButton } from './CallButton';
import { LeadBadges } from './LeadBadges';
import { SwipeActions } from './SwipeActions';
import { TickBox } from './TickBox';
import { useLeadRow } from './useLeadRow';

/** Where there is a `selection`, the lead's initials are its tick box. */
export function LeadRow({ lead, selection }) {
  const { standing, holder, isTicked, presses } = useLeadRow(lead, selection);
  const avatar = <Avatar name={lead.name} ticked={isTicked} />;
  return (
    <SwipeActions lead={lead} enabled={!selection?.isActive}>
      {(isSwiping) => (
        <Card style={[styles.card, isTicked && styles.ticked]} testID="lead-row">
          {selection ? (
            <TickBox lead={lead} selection={selection}>
              {avatar}
            </TickBox>
          ) : (
            avatar
          )}
          <Touchable style={[layout.grow, layout.tight]} {...(!isSwiping && presses)}>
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
          <CallButton lead={lead} />
        </Card>
      )}
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.md,
    borderWidth: 1.5,
    borderColor: colors.card,
    userSelect: 'none',
  },
  ticked: { borderColor: colors.accent },
});
