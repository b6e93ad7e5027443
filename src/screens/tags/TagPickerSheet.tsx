// A sheet in which one tag, or several, are chosen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { TagPicker, type TagPickerProps } from './TagPicker';

export function TagPickerSheet({
  title,
  ...pickerProps
}: TagPickerProps & { title?: string }): ReactElement {
  const { t } = useTranslation();
  const defaultTitle = t(
    pickerProps.isMultiple ? 'tags.picker.titleMultiple' : 'tags.picker.title',
  );
  return (
    <Sheet isList title={title ?? defaultTitle} onClose={pickerProps.onClose}>
      <TagPicker {...pickerProps} />
    </Sheet>
  );
}
