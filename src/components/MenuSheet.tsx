// A sheet of actions. It closes before the chosen one runs.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Omit<ListRowProps, 'onPress'> {
  onPress(): void;
  /** Skips onClose, for an item that replaces the menu with another sheet. */
  keepsOpen?: boolean;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** False leaves an item out. */
  items: readonly (MenuItem | false)[];
  onClose(): void;
}

export function MenuSheet({ title, subtitle, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                {...item}
                style={styles.row}
                onPress={() => {
                  if (!item.keepsOpen) onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
