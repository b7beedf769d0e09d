import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { PillButton } from 'src/components/PillButton';
import { newsCategoryNames, type NewsCategory } from 'src/domain/sources/news';
import { gap } from 'src/theme';

interface Props {
  categories: NewsCategory[];
  selected: NewsCategory;
  onSelect(category: NewsCategory): void;
}

/** Gesture Handler's ScrollView, so that scrolling the tabs does not swipe the panel away. */
export function CategoryTabs({ categories, selected, onSelect }: Props) {
  return (
    <View role="tablist">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {categories.map(category => (
          <PillButton
            key={category}
            role="tab"
            aria-selected={category === selected}
            title={newsCategoryNames[category]}
            emphasis={category === selected ? 'primary' : 'secondary'}
            onPress={() => onSelect(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: gap.sm, paddingHorizontal: gap.md, paddingBottom: gap.sm },
});
