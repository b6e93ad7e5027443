// The box that text, select and color fields share.
import { fonts, radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.selection },
  invalid: { borderColor: colors.danger },
  text: { flex: 1, minWidth: 0, fontFamily: fonts.regular, fontSize: 15, color: colors.text },
  input: {
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
