// A list property as chips. A chip opens its item in a sheet.
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, type FieldProps } from '../../../../components/fields/FieldFrame';
import { Sheet } from '../../../../components/Sheet';
import { spacing } from '../../../../theme/tokens';
import { ItemChip } from './ItemChip';
import { ItemForm, type ItemFormProps } from './ItemForm';

export interface ItemListProps<Item> extends FieldProps {
  minCount?: number;
  maxCount: number;
  /** Returns the reason if the list is refused. */
  onChange(items: Item[]): string | null;
}

interface ItemListFieldProps<Item> extends ItemListProps<Item> {
  items: readonly Item[];
  newItem: Item;
  itemTitle: string;
  addLabel: string;
  getChip(item: Item): { label: string; color?: string; action?: ReactNode };
  renderFields: ItemFormProps<Item>['renderFields'];
}

export function ItemListField<Item>(props: ItemListFieldProps<Item>): ReactElement {
  const { items, newItem, itemTitle, addLabel, minCount = 0, maxCount, onChange } = props;
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceItem(index: number, replacements: Item[]): string | null {
    const error = onChange([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
    if (error === null) setEditedIndex(null);
    return error;
  }

  return (
    <FieldFrame label={props.label} help={props.help}>
      <View style={styles.chips}>
        {items.map((item, index) => (
          <ItemChip key={index} {...props.getChip(item)} onPress={() => setEditedIndex(index)} />
        ))}
        {items.length < maxCount && (
          <ItemChip
            icon="add"
            label={t('actions.add')}
            accessibilityLabel={addLabel}
            onPress={() => setEditedIndex(items.length)}
          />
        )}
      </View>
      {editedIndex !== null && (
        <Sheet isForm title={itemTitle} onClose={() => setEditedIndex(null)}>
          <ItemForm
            initialItem={items[editedIndex] ?? newItem}
            renderFields={props.renderFields}
            onSave={(item) => replaceItem(editedIndex, [item])}
            onRemove={
              editedIndex < items.length && items.length > minCount
                ? () => replaceItem(editedIndex, [])
                : undefined
            }
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
