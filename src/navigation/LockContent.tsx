import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Fence } from 'src/components/Fence';
import { NoticeHost } from 'src/components/NoticeHost';
import { isAskingToUnlock } from 'src/domain/lock/lockMachine';
import { useApp } from 'src/hooks/useApp';
import { useBack } from 'src/hooks/useBack';
import { Backdrop } from 'src/screens/lock/Backdrop';
import type { LockRoutes } from 'src/types/navigation';
import { LockStack } from './LockStack';
import { seeThroughTheme } from './seeThroughTheme';

function LockNavigation() {
  const { lock, secret } = useApp();
  const navigation = useNavigationContainerRef<LockRoutes>();
  const asking = useStore(lock, isAskingToUnlock);
  const needsSecret = useStore(secret, ({ method }) => method !== 'none');

  // The lock's state, not a screen, decides when Unlock is on top.
  const placeUnlockScreen = useCallback(() => {
    if (!navigation.isReady()) {
      return;
    }
    if (asking && needsSecret) {
      Keyboard.dismiss();
      navigation.navigate('Unlock');
    } else if (navigation.getCurrentRoute()?.name === 'Unlock') {
      navigation.goBack();
    }
  }, [asking, needsSecret, navigation]);
  useEffect(placeUnlockScreen, [placeUnlockScreen]);

  useBack('lock', () => {
    if (asking) {
      lock.cancel();
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    }
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={seeThroughTheme}
      onReady={placeUnlockScreen}
    >
      <LockStack />
      <NoticeHost />
    </NavigationContainer>
  );
}

export function LockContent() {
  const sleeps = useStore(useApp().phone, state => state.sleeps);
  return (
    <>
      <Fence>
        <Backdrop />
      </Fence>
      {/* A new key at screen-off returns to the first page and forgets what was typed. */}
      <LockNavigation key={sleeps} />
    </>
  );
}
