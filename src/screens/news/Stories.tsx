import { Banner } from 'src/components/Banner';
import { Explainer } from 'src/components/Explainer';
import { Fence } from 'src/components/Fence';
import { LongList } from 'src/components/Scroller';
import { Spinner } from 'src/components/Spinner';
import type { NewsItem } from 'src/domain/sources/news';
import { useCached } from 'src/hooks/useCached';
import { useWhileVisible } from 'src/hooks/useVisible';
import type { CachedSource } from 'src/store/cachedSource';
import { CricketCard } from './CricketCard';
import { StoryCard } from './StoryCard';

interface Props {
  feed: CachedSource<NewsItem[]>;
}

function NoStories({ feed }: Props) {
  const { value, loading, unreachable } = useCached(feed);
  if (unreachable && !loading) {
    return (
      <Explainer
        icon="newspaper"
        title="No stories yet. Connect to load news."
      />
    );
  }
  return value && !loading ? (
    <Explainer
      icon="newspaper"
      title="No stories here right now"
      text="Try another category."
    />
  ) : (
    <Spinner label="Loading stories" />
  );
}

export function Stories({ feed }: Props) {
  const { value, loading, unreachable } = useCached(feed);
  const stories = value ?? [];
  useWhileVisible(feed.keepFresh);
  return (
    <LongList
      data={stories}
      renderItem={({ item }) => <StoryCard story={item} />}
      refreshing={loading && stories.length > 0}
      onRefresh={feed.reload}
      ListHeaderComponent={
        <>
          {unreachable && stories.length > 0 && (
            <Banner icon="cloud" text="Offline" />
          )}
          <Fence>
            <CricketCard />
          </Fence>
        </>
      }
      ListEmptyComponent={<NoStories feed={feed} />}
    />
  );
}
