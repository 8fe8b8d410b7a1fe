import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import type { Settings } from '@/domain/settings';
import { useStartup } from '@/hooks/useStartup';
import { StoresContext } from '@/hooks/useStores';
import { AppNavigator } from '@/navigation/AppNavigator';
import { StartupScreen } from '@/screens/startup/StartupScreen';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme/theme';

function ThemeProvider({ mode, children }: { mode: Settings['themeMode']; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

function LoadedApp({ stores }: { stores: Stores }) {
  const themeMode = useStore(stores.settings, (state) => state.themeMode);
  return (
    <StoresContext value={stores}>
      <ThemeProvider mode={themeMode}>
        <ErrorBoundary>
          <ConfirmationProvider>
            <AppNavigator />
          </ConfirmationProvider>
        </ErrorBoundary>
        <ToastHost />
      </ThemeProvider>
    </StoresContext>
  );
}

export function App({ services }: { services: Services }) {
  const { stores, error, retryStartup } = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {stores ? (
          <LoadedApp stores={stores} />
        ) : (
          <ThemeProvider mode="system">
            <StartupScreen error={error} onRetry={retryStartup} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
