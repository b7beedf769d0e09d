import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Label } from 'src/components/Label';
import { Picture } from 'src/components/Picture';
import { Tappable } from 'src/components/Tappable';
import type { NewsItem } from 'src/domain/sources/news';
import { overHttps, siteName } from 'src/domain/text/webAddress';
import { timeAgo } from 'src/domain/time/wallClock';
import { useApp } from 'src/hooks/useApp';
import { useClock } from 'src/hooks/useClock';
import { corner, gap, size } from 'src/theme';

export function StoryCard({ story }: { story: NewsItem }) {
  const { title, link, imageUrl, publishedAt } = story;
  const { lock } = useApp();
  const byline = useClock(
    clock => `${siteName(link)} · ${timeAgo(clock, Date.parse(publishedAt))}`,
  );
  return (
    <Card>
      <Tappable
        role="link"
        label={title}
        accessibilityHint={byline}
        onPress={() => lock.run({ kind: 'story', link })}
        style={styles.story}
      >
        <View style={styles.words}>
          <Label kind="smallStrong" numberOfLines={3}>
            {title}
          </Label>
          <Label kind="caption" ink="mutedText">
            {byline}
          </Label>
        </View>
        <Picture uri={imageUrl && overHttps(imageUrl)} style={styles.picture} />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  story: { flexDirection: 'row', gap: gap.md, padding: gap.md },
  words: { flex: 1, gap: gap.xs },
  picture: { width: size.key, height: size.key, borderRadius: corner.tile },
});
