import { Card } from 'src/components/Card';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { Page } from 'src/components/Page';
import { Scroller } from 'src/components/Scroller';
import {
  NEWS_CATEGORIES,
  newsCategoryNames,
  type NewsCategory,
} from 'src/domain/sources/news';
import { useApp } from 'src/hooks/useApp';
import { useSetting } from 'src/hooks/useSetting';

export function NewsCategoriesScreen() {
  const { notices } = useApp();
  const [shown, setShown] = useSetting('newsCategories');

  function setCategory(category: NewsCategory, wanted: boolean) {
    const next = NEWS_CATEGORIES.filter(each =>
      each === category ? wanted : shown.includes(each),
    );
    if (next.length > 0) {
      setShown(next);
    } else {
      notices.show('Keep at least one category.');
    }
  }

  return (
    <Page title="News">
      <Scroller>
        <Card title="Categories">
          {NEWS_CATEGORIES.map(category => (
            <ChoiceRow
              key={category}
              role="checkbox"
              title={newsCategoryNames[category]}
              checked={shown.includes(category)}
              onChange={wanted => setCategory(category, wanted)}
            />
          ))}
        </Card>
      </Scroller>
    </Page>
  );
}
