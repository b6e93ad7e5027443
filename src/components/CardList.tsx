// A long list of rows that looks like one card.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { CardListItem } from './CardListItem';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'onEndReachedThreshold' | 'onScroll'
> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Stays above the rows, such as a search field. */
  header?: ReactElement | false;
  /** Shown in place of the rows if there are none. */
  empty?: ReactElement;
}

const NO_SCROLL_ANCHOR = { disabled: true };

export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  const { items, getKey, renderRow, header, empty, ...scrollProps } = props;
  return (
    <View style={styles.container}>
      <View style={header ? styles.header : styles.spacer}>{header}</View>
      {items.length === 0 ? (
        empty
      ) : (
        <FlashList
          data={items}
          keyExtractor={getKey}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          {...scrollProps}
          renderItem={({ item, index }) => (
            <CardListItem index={index} itemCount={items.length}>
              {renderRow(item)}
            </CardListItem>
          )}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  spacer: { height: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
