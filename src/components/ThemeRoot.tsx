import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { palettes, type Scheme } from '../common/theme';
import { SchemeContext } from '../common/theme/themed';
import { TapGuard } from './TapGuard';

interface Props {
  scheme: Scheme;
  /** False for a screen that stays mounted under another. */
  statusBar?: boolean;
  children: ReactNode;
}

/** Draws its children, and the status bar over them, in one scheme. */
export function Themed({ scheme, statusBar = true, children }: Props): ReactNode {
  return (
    <SchemeContext value={scheme}>
      {statusBar && <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />}
      {children}
    </SchemeContext>
  );
}

/** What every view needs around it: the system's scheme, the safe area, gestures and the tap guard. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: palettes[scheme].ground }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed scheme={scheme}>
          <TapGuard>{children}</TapGuard>
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
