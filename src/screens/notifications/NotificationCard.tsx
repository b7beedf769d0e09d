import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Label } from 'src/components/Label';
import { RoundButton } from 'src/components/RoundButton';
import { SwipeArea } from 'src/components/SwipeArea';
import { Tappable } from 'src/components/Tappable';
import type { PostedNotification } from 'src/domain/notifications/groups';
import { timeAgo } from 'src/domain/time/wallClock';
import { useApp } from 'src/hooks/useApp';
import { useClock } from 'src/hooks/useClock';
import { gap } from 'src/theme';
import { SenderIcon } from './SenderIcon';
import { useNotificationWords } from './useNotificationWords';

export function NotificationCard({ posted }: { posted: PostedNotification }) {
  const { key, appName, postedAt, clearable } = posted;
  const { lock, shade } = useApp();
  const { title, text } = useNotificationWords(posted);
  const origin = useClock(clock => `${appName} · ${timeAgo(clock, postedAt)}`);
  const dismiss = () => shade.dismiss(posted);

  return (
    <SwipeArea
      name={key}
      directions={clearable ? ['left', 'right'] : []}
      onSwipe={dismiss}
    >
      <Card>
        <View style={styles.row}>
          <Tappable
            label={text ? `${title}, ${text}` : title}
            accessibilityHint={origin}
            onPress={() => lock.run({ kind: 'notification', key, appName })}
            style={styles.opener}
          >
            <SenderIcon of={posted} />
            <View style={styles.words}>
              <Label kind="smallStrong" numberOfLines={2}>
                {title}
              </Label>
              {text ? (
                <Label kind="small" numberOfLines={3}>
                  {text}
                </Label>
              ) : null}
              <Label kind="caption" ink="mutedText" numberOfLines={1}>
                {origin}
              </Label>
            </View>
          </Tappable>
          {clearable && (
            <RoundButton
              icon="xmark"
              label={`Dismiss ${title}`}
              onPress={dismiss}
            />
          )}
        </View>
      </Card>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1, flexDirection: 'row', gap: gap.md, padding: gap.md },
  words: { flex: 1 },
});
