// Text in the theme's type scale and colors.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, type Colors } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
