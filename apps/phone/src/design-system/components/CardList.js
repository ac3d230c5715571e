import { FlatList, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../spacing.js';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm,
  },
  header: { gap: GUTTER, marginBottom: SPACING.xs },
  footer: { gap: GUTTER, marginTop: SPACING.xs },
});

/** A FlatList of cards with the padding of a Screen, for one whose isScrollable is false. */
export default function CardList(listProps) {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}
