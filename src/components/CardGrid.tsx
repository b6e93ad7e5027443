// A virtualized grid of cards, with room below for a floating button.
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useGridLayout } from '../hooks/useGridLayout';
import { spacing } from '../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

interface CardGridProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  minCardWidth: number;
  /** contentWidth is the card's width inside its border. */
  renderCard(item: Item, contentWidth: number): ReactElement;
  header?: ReactElement | false;
  footer?: ReactElement | false;
}

export function CardGrid<Item>(props: CardGridProps<Item>): ReactElement {
  const { items, getKey, minCardWidth, renderCard, header, footer } = props;
  const { columnCount, cardWidth } = useGridLayout(minCardWidth);
  return (
    <FlatList
      key={columnCount}
      data={items}
      keyExtractor={getKey}
      numColumns={columnCount}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <View style={{ width: cardWidth }}>{renderCard(item, cardWidth - 2)}</View>
      )}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer || null}
      columnWrapperStyle={columnCount > 1 && styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE, gap: spacing.md },
  row: { gap: spacing.md },
});
