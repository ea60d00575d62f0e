import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { canMove } from '../../../../domain/lifecycle';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout, space, tones } from '../../constants/theme';
import { useFollowUpForm } from '../../redux/followUpForm';
import { LoseSheet } from './LoseSheet';

const ACTION_WIDTH = 96;

/**
 * Swiping right logs a follow-up, and swiping left marks the lead lost. Both are also buttons on the lead's screen.
 * `children(isSwiping)` draws the row, which must ignore the click that ends a drag with a mouse.
 */
export function SwipeActions({ lead, enabled, children }) {
  const { t } = useTranslation();
  const openFollowUp = useFollowUpForm();
  const [isSwiping, setSwiping] = useState(false);
  const [isLosing, setLosing] = useState(false);

  const hint = (icon, tone, text) => () => (
    <View style={[layout.centered, styles.action]} aria-hidden>
      {isSwiping && (
        <>
          <Icon name={icon} size={24} color={tones[tone].ink} />
          <Text variant="label" tone={tone} center>
            {text}
          </Text>
        </>
      )}
    </View>
  );

  function act(side, row) {
    row.close();
    if (side === 'left') openFollowUp(lead);
    else setLosing(true);
  }

  return (
    <>
      <Swipeable
        enabled={enabled}
        containerStyle={styles.row}
        overshootFriction={8}
        renderLeftActions={canMove(lead, 'followUp') ? hint('create', 'green', t('followUp.log')) : undefined}
        renderRightActions={canMove(lead, 'lose') ? hint('close-circle', 'red', t('leads.markLost')) : undefined}
        onSwipeableOpenStartDrag={() => setSwiping(true)}
        onSwipeableClose={() => setSwiping(false)}
        onSwipeableOpen={act}
      >
        {children(isSwiping)}
      </Swipeable>
      {isLosing && <LoseSheet lead={lead} onClose={() => setLosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { overflow: 'visible' }, action: { width: ACTION_WIDTH, gap: space.xs } });
