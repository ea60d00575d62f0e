import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { colors, layout } from '../constants/theme';
import { i18n } from '../lib/i18n';
import { keepAppOffline } from '../lib/keepAppOffline';
import { useProfile } from '../redux/session';
import { useLiveUpdates } from '../redux/useLiveUpdates';
import { useIsWide } from '../utils/useIsWide';
import { AREAS } from './areas';
import { AreasContext, Contributions, useScreens } from './AreasContext';
import { BottomBar } from './BottomBar';
import { linkingOf, screensOfRole } from './screensOfRole';
import { SideRail } from './SideRail';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
const SIDES = ['left', 'right'];
const PRELOAD_AFTER_MS = 1500;

const guarded = ({ route, children }) => (
  <ErrorBoundary title={i18n.t(`screens.${route.name}`)}>{children}</ErrorBoundary>
);

function RoleTabs() {
  const tabs = useScreens().filter(({ isTab }) => isTab);
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={guarded}
      tabBar={(props) => <BottomBar {...props} />}
      backBehavior="fullHistory"
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** Fetches the role's on-demand screens soon after sign-in, so that they and the app itself open offline too. */
function usePreloaded(screens) {
  useEffect(() => {
    const preload = () => Promise.allSettled([keepAppOffline(), ...screens.map(({ area }) => area.load?.())]);
    const timer = setTimeout(preload, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [screens]);
}

/** The signed-in app. A role has only its own screens. */
export function AppNavigator() {
  const { t } = useTranslation();
  const { role } = useProfile();
  const isWide = useIsWide();
  const container = useNavigationContainerRef();
  const [current, setCurrent] = useState();
  const context = useMemo(() => ({ areas: AREAS, screens: screensOfRole(AREAS, role) }), [role]);
  const linking = useMemo(() => linkingOf(context.screens), [context]);
  const noteRoute = () => setCurrent(container.getCurrentRoute()?.name);
  useLiveUpdates();
  usePreloaded(context.screens);

  return (
    <AreasContext value={context}>
      <StatusBar style="dark" />
      <NavigationContainer
        ref={container}
        linking={linking}
        onReady={noteRoute}
        onStateChange={noteRoute}
        documentTitle={{
          formatter: (_options, route) => `${t(`screens.${route?.name}`, '')} · ${t('common.appName')}`,
        }}
      >
        <Contributions to="background" />
        <SafeAreaView style={styles.frame} edges={SIDES}>
          {isWide && <SideRail current={current} />}
          <View style={layout.grow}>
            <Stack.Navigator screenOptions={NO_HEADER}>
              <Stack.Screen name="Tabs" component={RoleTabs} />
              {context.screens
                .filter(({ isTab }) => !isTab)
                .map(({ name, component }) => (
                  <Stack.Screen
                    key={name}
                    name={name}
                    component={component}
                    layout={guarded}
                    getId={({ params }) => params?.id}
                  />
                ))}
            </Stack.Navigator>
          </View>
        </SafeAreaView>
      </NavigationContainer>
    </AreasContext>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page } });
