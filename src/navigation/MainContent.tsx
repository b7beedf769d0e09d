import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { NoticeHost } from 'src/components/NoticeHost';
import { useApp } from 'src/hooks/useApp';
import { useBack } from 'src/hooks/useBack';
import { usePalette } from 'src/theme';
import type { MainRoutes } from 'src/types/navigation';
import { MainStack } from './MainStack';
import { seeThroughTheme } from './seeThroughTheme';

// A flow that asks for the secret ends at screen-off. Restored, it would act on a later proof.
const NEVER_RESTORED = ['UnlockMethod', 'TurnOff'];

interface Props {
  /** Where the user was, kept while the stack is unmounted. */
  place: RefObject<InitialState | undefined>;
}

function MainNavigation({ place }: Props) {
  const { handoff, services } = useApp();
  const navigation = useNavigationContainerRef<MainRoutes>();
  const destination = useStore(handoff, state => state.destination);

  const goToDestination = useCallback(() => {
    if (destination && navigation.isReady()) {
      navigation.reset({ routes: [{ name: 'Settings' }, destination] });
      handoff.arrive();
    }
  }, [destination, handoff, navigation]);
  useEffect(goToDestination, [goToDestination]);

  function rememberPlace(state?: NavigationState) {
    if (!state?.routes.some(({ name }) => NEVER_RESTORED.includes(name))) {
      place.current = state;
    }
  }

  useBack('main', () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      services.lockWindow.leaveMainWindow();
    }
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={seeThroughTheme}
      initialState={place.current}
      onStateChange={rememberPlace}
      onReady={goToDestination}
    >
      <MainStack />
      <NoticeHost />
    </NavigationContainer>
  );
}

/** Draws nothing while Veranda is locked or the screen is off, which also forgets typed secrets. */
export function MainContent() {
  const { phone } = useApp();
  const open = useStore(phone, state => state.mainInUse);
  const place = useRef<InitialState>(undefined);
  const { page } = usePalette();
  return (
    <View style={[styles.window, { backgroundColor: page }]}>
      {open && <MainNavigation place={place} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});
