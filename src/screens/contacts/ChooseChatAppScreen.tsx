import { useStore } from 'zustand';
import { LinkRow } from 'src/components/LinkRow';
import { Sheet } from 'src/components/Sheet';
import { chatAppName, type ChatApp } from 'src/domain/contacts/chatApps';
import { useApp } from 'src/hooks/useApp';
import type { LockScreenProps } from 'src/types/navigation';
import { chatIcons } from './chatIcons';

export function ChooseChatAppScreen({
  navigation,
  route,
}: LockScreenProps<'ChooseChatApp'>) {
  const { to } = route.params;
  const { lock, reach } = useApp();
  const chatApps = useStore(reach, state => state.chatApps);

  function chatOn(app: ChatApp) {
    navigation.goBack();
    lock.run({ kind: 'chat', to, app });
  }

  return (
    <Sheet title={`Chat with ${to.name} on`}>
      {chatApps.map(app => (
        <LinkRow
          key={app}
          icon={chatIcons[app]}
          title={chatAppName(app)}
          onPress={() => chatOn(app)}
        />
      ))}
    </Sheet>
  );
}
