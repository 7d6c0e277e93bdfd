import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DatabaseErrorScreen } from './components/shell/DatabaseErrorScreen';
import { FONT_SOURCES } from './design/fonts';
import { AppContext } from './hooks/appContext';
import { useStartup } from './hooks/useStartup';
import { ColorSchemeContext } from './hooks/useTheme';
import { routeContext } from './routeContext';
import type { Services } from './services';
import { deleteOrphanedData } from './workflows/archiveCleanup';

void SplashScreen.preventAutoHideAsync();

interface RootProps {
  services: Services;
}

function AppContent({ services }: RootProps): ReactElement | null {
  const startup = useStartup(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = startup.phase === 'opening' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  // As an effect, this is queued behind the first screen's queries. A failure leaves only unused
  // files behind, and the next launch tries again.
  useEffect(() => {
    if (isLoading || startup.phase !== 'ready') return;
    deleteOrphanedData(startup.context.services).catch(() => undefined);
  }, [isLoading, startup]);

  if (isLoading) return null;
  if (startup.phase === 'failed') {
    return (
      <SafeAreaProvider>
        <DatabaseErrorScreen error={startup.error} onRetry={startup.retry} />
      </SafeAreaProvider>
    );
  }
  return (
    <AppContext value={startup.context}>
      <GestureHandlerRootView>
        <KeyboardProvider preload={false}>
          <ExpoRoot context={routeContext} location={startup.initialPath} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

/** The whole app. Each entry point mounts it with its own `services`. */
export function Root({ services }: RootProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={scheme}>
      <AppContent services={services} />
    </ColorSchemeContext>
  );
}
