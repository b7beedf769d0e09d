import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Fence } from 'src/components/Fence';
import { ChooseChatAppScreen } from 'src/screens/contacts/ChooseChatAppScreen';
import { ContactsScreen } from 'src/screens/contacts/ContactsScreen';
import { BrokenScreen } from 'src/screens/lock/BrokenScreen';
import { GlanceScreen } from 'src/screens/lock/GlanceScreen';
import { NewsScreen } from 'src/screens/news/NewsScreen';
import { NotificationsScreen } from 'src/screens/notifications/NotificationsScreen';
import { LockSearchScreen } from 'src/screens/search/LockSearchScreen';
import { CameraScreen } from 'src/screens/tools/CameraScreen';
import { ToolsScreen } from 'src/screens/tools/ToolsScreen';
import { UnlockScreen } from 'src/screens/unlock/UnlockScreen';
import type { LockRoutes } from 'src/types/navigation';

const { Navigator, Screen } = createNativeStackNavigator<LockRoutes>();

function fenced({ children }: { children: ReactNode }) {
  return <Fence fallback={<BrokenScreen />}>{children}</Fence>;
}

/** With Metro's inline requires, `getComponent` leaves a screen unevaluated until it opens. */
export function LockStack() {
  return (
    <Navigator
      screenLayout={fenced}
      screenOptions={{ headerShown: false, animation: 'fade' }}
    >
      <Screen name="Home" component={GlanceScreen} />
      <Screen name="Unlock" getComponent={() => UnlockScreen} />
      <Screen
        name="Contacts"
        getComponent={() => ContactsScreen}
        options={{ animation: 'slide_from_left' }}
      />
      <Screen
        name="ChooseChatApp"
        getComponent={() => ChooseChatAppScreen}
        options={{ presentation: 'transparentModal' }}
      />
      <Screen name="Notifications" getComponent={() => NotificationsScreen} />
      <Screen name="Tools" getComponent={() => ToolsScreen} />
      <Screen name="Camera" getComponent={() => CameraScreen} />
      <Screen name="Search" getComponent={() => LockSearchScreen} />
      <Screen
        name="News"
        getComponent={() => NewsScreen}
        options={{ animation: 'slide_from_right' }}
      />
    </Navigator>
  );
}
