import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emblem } from 'src/components/Emblem';
import { Label } from 'src/components/Label';
import { Tappable } from 'src/components/Tappable';
import type { NotificationGroup } from 'src/domain/notifications/groups';
import { useApp } from 'src/hooks/useApp';
import { usePermission } from 'src/hooks/usePermission';
import { Strip, stripHeight } from 'src/screens/lock/Strip';
import { gap } from 'src/theme';
import { categoryCopy } from './categoryCopy';
import { SenderIcon } from './SenderIcon';
import { useNotificationGroups } from './useNotificationGroups';
import { useNotificationWords } from './useNotificationWords';

const MOST_GROUPS = 3;

interface Props {
  onOpenList(): void;
}

function GroupStrip({
  group,
  onOpenList,
}: Props & { group: NotificationGroup }) {
  const [first] = group.entries;
  const { title, text } = useNotificationWords(first);
  const more = group.entries.length - 1;
  const detail = text || first.appName;
  const summary = more > 0 ? `${title} and ${more} more` : title;
  return (
    <Tappable
      label={`${categoryCopy[group.category].title}: ${summary}`}
      accessibilityHint={detail}
      onPress={onOpenList}
    >
      <Strip leading={<SenderIcon of={first} />} title={title} detail={detail}>
        {more > 0 && (
          <Label kind="smallStrong" ink="accentText" style={styles.more}>
            +{more}
          </Label>
        )}
      </Strip>
    </Tappable>
  );
}

function GrantAccessCard() {
  const { lock } = useApp();
  return (
    <Tappable
      label="Grant access"
      onPress={() => lock.run({ kind: 'settings', page: 'NotificationRules' })}
    >
      <Strip
        leading={<Emblem icon="bell" />}
        title="Grant access"
        detail="See calls and messages here"
      />
    </Tappable>
  );
}

export function TopGroups({ onOpenList }: Props) {
  const { refused } = usePermission('notifications');
  const groups = useNotificationGroups();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(Infinity);
  // With large text fewer groups fit. The list still has them all.
  const fitting = Math.floor(
    (room + gap.xs) / (stripHeight(fontScale) + gap.xs),
  );
  const shown = groups.slice(0, Math.min(MOST_GROUPS, Math.max(1, fitting)));

  return (
    <View
      style={styles.stack}
      onLayout={event => setRoom(event.nativeEvent.layout.height || Infinity)}
    >
      {refused ? (
        <GrantAccessCard />
      ) : (
        shown.map(group => (
          <GroupStrip
            key={group.category}
            group={group}
            onOpenList={onOpenList}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: gap.xs },
  more: { paddingHorizontal: gap.sm },
});
