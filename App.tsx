import './src/theme/global.css';

import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { closeSheet, SheetHost } from './src/components/sheet/SheetHost';
import { TapGuards } from './src/components/TapGuard';
import { ToastHost } from './src/components/ToastHost';
import { useLaunch } from './src/hooks/useLaunch';
import { Navigator } from './src/navigation/Navigator';
import { ClosedScreen } from './src/screens/launch/ClosedScreen';
import { CrashScreen } from './src/screens/launch/CrashScreen';
import { colors } from './src/theme';

export function App() {
  const phase = useLaunch();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <RootSiblingParent>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={closeSheet}>
            {phase === 'ready' ? (
              <SheetHost>
                <Navigator />
              </SheetHost>
            ) : (
              phase !== 'opening' && <ClosedScreen reason={phase} />
            )}
          </ErrorBoundary>
          <ToastHost />
        </RootSiblingParent>
        <TapGuards />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
