import { useState } from 'react';
import { Panel } from 'src/components/Panel';
import { RoundButton } from 'src/components/RoundButton';
import { useApp } from 'src/hooks/useApp';
import { useSetting } from 'src/hooks/useSetting';
import { useWhileVisible } from 'src/hooks/useVisible';
import { CategoryTabs } from './CategoryTabs';
import { Stories } from './Stories';

export function NewsScreen() {
  const { news, cricket } = useApp();
  const [categories] = useSetting('newsCategories');
  const [category, setCategory] = useState(categories[0]);
  const feed = news.feed(category);
  useWhileVisible(cricket.poll);

  return (
    <Panel
      title="News"
      closeSwipe="right"
      action={
        <RoundButton
          icon="rotate-right"
          label="Refresh"
          onPress={feed.reload}
        />
      }
    >
      <CategoryTabs
        categories={categories}
        selected={category}
        onSelect={setCategory}
      />
      <Stories key={category} feed={feed} />
    </Panel>
  );
}
