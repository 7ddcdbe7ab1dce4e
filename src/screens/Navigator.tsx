import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useContext, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { languageInUse } from '../common/strings';
import { SchemeContext, useColors } from '../common/theme/themed';
import { useInvitationLinks } from './account/useInvitationLinks';
import { CaptureScreen } from './capture/CaptureScreen';
import { DetailsScreen } from './details/DetailsScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { HomeScreen } from './home/HomeScreen';
import { linking } from './linking';
import { OutboxScreen } from './outbox/OutboxScreen';
import type { Routes } from './routes';
import { ServerSetupScreen } from './account/ServerSetupScreen';
import { SettingsScreen } from './account/SettingsScreen';
import { useServices } from './shared/services';
import { SignInScreen } from './account/SignInScreen';
import { useSignInPrompt } from './account/useSignInPrompt';

const Stack = createNativeStackNavigator<Routes>();
const OFFER_LANGUAGE: (keyof Routes)[] = ['Settings', 'SignIn', 'ServerSetup'];

/** Counts the times that an account was entered. Leaving one does not count. */
function useEntryCount(userId: string | undefined): number {
  const [seen, setSeen] = useState({ userId, entries: 0 });
  if (seen.userId === userId) return seen.entries;
  const entries = seen.entries + (userId === undefined ? 0 : 1);
  setSeen({ userId, entries });
  return entries;
}

export function Navigator(): ReactNode {
  const { session } = useServices();
  const hasServer = useStore(session.state, ({ server, invitation }) =>
    Boolean(server ?? invitation),
  );
  const userId = useStore(session.state, ({ account }) => account?.userId);
  const language = useStore(languageInUse, (state) => state.language);
  const navigator = useNavigationContainerRef<Routes>();
  useSignInPrompt(navigator);
  useInvitationLinks(navigator);
  const { ground } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  const screenOptions = {
    headerShown: false,
    // On iOS the top screen sets the status bar, whatever `StatusBar` asks for.
    statusBarStyle: useContext(SchemeContext) === 'dark' ? 'light' : 'dark',
    // From iOS 26 a swipe anywhere goes back, which would compete with dragging a page.
    fullScreenGestureEnabled: false,
  } as const;

  // A new key drops every open screen, and the first one below takes their place.
  // Leaving an account keeps the key, so that an open Sign-in keeps what was typed.
  const stage = `${hasServer} ${useEntryCount(userId)}`;
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={screenOptions}
        // A change of language mounts the screens anew. Those that offer it only redraw, to keep their state.
        screenLayout={({ route, children }) => (
          <Fragment key={OFFER_LANGUAGE.includes(route.name) ? undefined : language}>
            {children}
          </Fragment>
        )}
      >
        <Stack.Group navigationKey={stage}>
          {userId !== undefined && (
            <>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen
                name="Capture"
                component={CaptureScreen}
                options={{ statusBarStyle: 'light' }}
              />
              <Stack.Screen
                name="Details"
                component={DetailsScreen}
                getId={({ params }) => params.id}
              />
              <Stack.Screen name="Outbox" component={OutboxScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
            </>
          )}
          {hasServer && <Stack.Screen name="SignIn" component={SignInScreen} />}
          <Stack.Screen name="ServerSetup" component={ServerSetupScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
