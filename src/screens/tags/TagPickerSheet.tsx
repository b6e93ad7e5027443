// A sheet in which one tag, or several, are chosen.
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useSelection } from '../../hooks/useSelection';
import { TagPicker, type TagPickerProps } from './TagPicker';

export function TagPickerSheet({
  title,
  ...pickerProps
}: TagPickerProps & { title?: string }): ReactElement | null {
  const { t } = useTranslation();
  const selection = useSelection();
  const [shownConnectionId, setShownConnectionId] = useState(pickerProps.connectionId ?? '');
  // Hidden while a form for a new tag or connection is open, and then back with what was added.
  if (!useIsFocused()) return null;

  const defaultTitle = t(
    pickerProps.isMultiple ? 'tags.picker.titleMultiple' : 'tags.picker.title',
  );
  return (
    <Sheet isList title={title ?? defaultTitle} onClose={pickerProps.onClose}>
      <TagPicker
        {...pickerProps}
        selection={selection}
        shownConnectionId={shownConnectionId}
        onShowConnection={setShownConnectionId}
      />
    </Sheet>
  );
}
