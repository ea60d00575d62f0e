import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { FONT_FILES } from './src/constants/fonts';
import { layout } from './src/constants/theme';
import './src/lib/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createStore, restoreDevice } from './src/redux/store';
import { Entrance } from './src/screens/SignIn/Entrance';

// The splash stays until the first screen can be drawn.
preventAutoHideAsync();

function Gate() {
  const { isRestored, token, profile } = useSelector((state) => state.session);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // A browser draws with a system font until ours arrives; a phone cannot.
  const isReady = isRestored && Boolean(hasFonts || fontError || Platform.OS === 'web');
  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return token ? <AppNavigator key={profile.user.id} /> : <Entrance />;
}

export function App() {
  const [store] = useState(createStore);
  useEffect(() => {
    store.dispatch(restoreDevice());
  }, [store]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider>
          <Gate />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
