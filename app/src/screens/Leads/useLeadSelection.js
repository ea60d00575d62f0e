import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSelection } from '../../utils/useSelection';

/** The ticked leads of one `view`. Another tab lets go of them, and so does Android's Back. */
export function useLeadSelection(view) {
  const selection = useSelection();
  const takesBack = useIsFocused() && selection.isActive && Platform.OS === 'android';
  const clear = useEffectEvent(selection.clear);

  useEffect(() => () => clear(), [view]);
  useEffect(() => {
    if (!takesBack) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      clear();
      return true;
    });
    return () => listener.remove();
  }, [takesBack]);
  return selection;
}
