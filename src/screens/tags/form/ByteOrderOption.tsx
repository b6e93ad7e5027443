// One byte order, with what the device's registers read as in it.
import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { ByteOrder } from '../../../domain/dataType';
import type { TagEntry } from '../../../domain/documentQueries';
import { radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { TagValueText } from '../TagValueText';
import { useLiveValue, type SharedTagPreview } from '../useTagPreview';

interface ByteOrderOptionProps {
  byteOrder: ByteOrder;
  entry: TagEntry;
  preview: SharedTagPreview | null;
  isSelected: boolean;
  onSelect(): void;
}

export function ByteOrderOption(props: ByteOrderOptionProps): ReactElement {
  const { byteOrder, entry, preview, isSelected, onSelect } = props;
  const styles = useStyles();
  const tag = useMemo(
    () => ({ ...entry.tag, id: `${entry.tag.id}/${byteOrder}`, byteOrder }),
    [entry.tag, byteOrder],
  );
  const { value, fault } = useLiveValue(preview, { tag, connection: entry.connection });
  return (
    <Touchable
      role="radio"
      label={byteOrder}
      accessibilityHint={String(value?.value ?? '')}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'primary' : 'secondaryText'}>
        {isSelected ? `✓ ${byteOrder}` : byteOrder}
      </AppText>
      <TagValueText value={value} fault={fault} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 62,
    padding: spacing.sm,
    paddingHorizontal: spacing.md,
    gap: 2,
    alignItems: 'flex-start',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
