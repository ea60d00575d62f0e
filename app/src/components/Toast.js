import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { colors, radius, space, tones } from '../constants/theme';
import { sheetClosed, sheetOpened } from '../redux/toast';
import { Text } from './Text';

// A browser reads out only what is put into a live region that was already there.
const Toast = ({ message, style }) => (
  <View role="status">
    {message && (
      <View style={[styles.toast, style, { backgroundColor: tones[message.tone].ink }]}>
        <Text variant="strong" color={colors.onDark} center>
          {message.text}
        </Text>
      </View>
    )}
  </View>
);

/** A strip that takes its own room below the screen's content, and so covers none of it. */
export function ScreenToast() {
  const isFocused = useIsFocused();
  const message = useSelector(({ toast }) => (isFocused && toast.sheets.length === 0 ? toast.message : null));
  return <Toast message={message} />;
}

/** A sheet lies over the whole app, so it shows the toast itself. */
export function SheetToast() {
  const id = useId();
  const dispatch = useDispatch();
  const message = useSelector(({ toast }) => (toast.sheets.at(-1) === id ? toast.message : null));
  useEffect(() => {
    dispatch(sheetOpened(id));
    return () => dispatch(sheetClosed(id));
  }, [dispatch, id]);
  return <Toast message={message} style={styles.floating} />;
}

const styles = StyleSheet.create({
  toast: { paddingHorizontal: space.lg, paddingVertical: space.md },
  floating: { alignSelf: 'center', marginHorizontal: space.lg, borderRadius: radius.control },
});
