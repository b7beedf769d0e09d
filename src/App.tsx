import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppContext } from 'src/hooks/useApp';
import { LockContent } from 'src/navigation/LockContent';
import { MainContent } from 'src/navigation/MainContent';
import type { Services } from 'src/services';
import { createStores } from 'src/store';
import {
  darkPalette,
  glassPalette,
  lightPalette,
  PaletteContext,
  type Palette,
} from 'src/theme';

/** Builds the stores once and returns the two windows that share them. */
export function createApp(services: Services) {
  const scope = { ...createStores(services), services };

  function inWindow(palette: Palette, content: ReactNode) {
    return (
      <AppContext value={scope}>
        <PaletteContext value={palette}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              {content}
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PaletteContext>
      </AppContext>
    );
  }

  function LockRoot() {
    return inWindow(glassPalette, <LockContent />);
  }

  function MainRoot() {
    const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
    return inWindow(palette, <MainContent />);
  }

  return { LockRoot, MainRoot };
}
