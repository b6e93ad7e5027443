// The content of a sheet that edits a copy of one item, until Save.
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Notice } from '../../../../components/Notice';

export interface ItemFormProps<Item> {
  initialItem: Item;
  renderFields(item: Item, updateItem: (changes: Partial<Item>) => void): ReactNode;
  /** Returns the reason if the item is refused. */
  onSave(item: Item): string | null;
  onRemove?(): void;
}

export function ItemForm<Item>({
  initialItem,
  renderFields,
  onSave,
  onRemove,
}: ItemFormProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [item, setItem] = useState(initialItem);
  const [error, setError] = useState<string | null>(null);
  return (
    <>
      {renderFields(item, (changes) => setItem({ ...item, ...changes }))}
      {error !== null && <Notice tone="danger" text={error} />}
      <ButtonRow>
        {onRemove && <Button variant="secondary" label={t('actions.remove')} onPress={onRemove} />}
        <Button label={t('actions.save')} onPress={() => setError(onSave(item))} />
      </ButtonRow>
    </>
  );
}
