import {
  FlatList,
  ScrollView,
  SectionList,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
  type SectionListProps,
} from 'react-native';
import { gap } from 'src/theme';
import { SectionTitle } from './SectionTitle';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingBottom: gap.sm,
  },
  header: { gap: gap.sm },
});

const scrolling = {
  contentContainerStyle: styles.content,
  // The first tap on a result acts on it instead of closing the keyboard.
  keyboardShouldPersistTaps: 'handled',
} as const;

export function Scroller(props: ScrollViewProps) {
  return <ScrollView {...scrolling} {...props} />;
}

export function LongList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...scrolling}
      ListHeaderComponentStyle={styles.header}
      windowSize={5}
      {...props}
    />
  );
}

interface Titled {
  title: string;
}

function renderTitle({ section }: { section: Titled }) {
  return <SectionTitle>{section.title}</SectionTitle>;
}

/** A virtualised list under titles. Empty sections are left out. */
export function TitledList<Item>({
  sections,
  ...rest
}: SectionListProps<Item, Titled>) {
  return (
    <SectionList
      {...scrolling}
      windowSize={5}
      initialNumToRender={16}
      sections={sections.filter(section => section.data.length > 0)}
      renderSectionHeader={renderTitle}
      {...rest}
    />
  );
}
