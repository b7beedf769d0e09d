import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RoundButton } from 'src/components/RoundButton';
import { settledChatApp } from 'src/domain/contacts/chatApps';
import type { Person } from 'src/domain/contacts/contact';
import type { Recipient } from 'src/domain/lock/actions';
import { useApp } from 'src/hooks/useApp';
import { usePermission } from 'src/hooks/usePermission';
import type { LockRoutes } from 'src/types/navigation';
import { chatIcons } from './chatIcons';

export const NO_CHAT_APP = 'Chat needs WhatsApp, Signal or Telegram.';

interface Props {
  person: Person;
  name: string;
}

export function ReachButtons({
  person: { id, phoneE164, chatApp },
  name,
}: Props) {
  const { lock, reach } = useApp();
  const navigation = useNavigation<NavigationProp<LockRoutes>>();
  const chatApps = useStore(reach, state => state.chatApps);
  const callKind = usePermission('calls').refused ? 'dial' : 'call';
  const app = settledChatApp(chatApp, chatApps);
  const to: Recipient | null = phoneE164 ? { id, name, phoneE164 } : null;

  function chat(recipient: Recipient) {
    if (app) {
      lock.run({ kind: 'chat', to: recipient, app });
    } else {
      Keyboard.dismiss();
      navigation.navigate('ChooseChatApp', { to: recipient });
    }
  }

  return (
    <View style={styles.buttons}>
      <RoundButton
        icon={app ? chatIcons[app] : 'comments'}
        label={`Chat with ${name}`}
        accessibilityHint={chatApps.length === 0 ? NO_CHAT_APP : undefined}
        disabled={!to || chatApps.length === 0}
        onPress={() => to && chat(to)}
      />
      <RoundButton
        icon="comment-sms"
        label={`Text ${name}`}
        disabled={!to}
        onPress={() => to && lock.run({ kind: 'sms', to })}
      />
      <RoundButton
        icon="phone"
        emphasis="primary"
        label={`Call ${name}`}
        disabled={!to}
        onPress={() => to && lock.run({ kind: callKind, to })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
