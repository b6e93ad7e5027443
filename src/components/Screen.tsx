// The frame of a screen: its top bar, and a body that stays clear of a notch at the side.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/useTheme';

interface ScreenProps {
  topBar: ReactNode;
  children: ReactNode;
}

export function Screen({ topBar, children }: ScreenProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {topBar}
      <View style={[styles.body, { marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
