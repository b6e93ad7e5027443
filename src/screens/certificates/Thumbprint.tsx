// A SHA-1 thumbprint in two lines of byte pairs, for comparing by eye.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const BYTES_PER_LINE = 10;

interface ThumbprintProps {
  thumbprint: string;
  label?: string;
  isMuted?: boolean;
}

export function Thumbprint({ thumbprint, label, isMuted }: ThumbprintProps): ReactElement {
  const styles = useStyles();
  const pairs = thumbprint.match(/../g) ?? [];
  const lines = [pairs.slice(0, BYTES_PER_LINE), pairs.slice(BYTES_PER_LINE)];
  return (
    <View style={styles.box}>
      {label ? (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      ) : null}
      <AppText
        selectable
        variant="rowTitle"
        color={isMuted ? 'secondaryText' : 'text'}
        style={styles.digits}
      >
        {lines.map((line) => line.join(' ')).join('\n')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
  digits: { lineHeight: 24, letterSpacing: 0.4, fontVariant: ['tabular-nums'] },
}));
