// The scrolling part of the palette or the properties. It keeps the focused field visible.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from '../../../hooks/useObservable';
import { spacing } from '../../../theme/tokens';
import type { DesignerProps } from './designer';

export function PaneBody({
  designer,
  children,
}: DesignerProps & { children: ReactNode }): ReactElement {
  // A bottom sheet rides on the keyboard, so scrolling as well would move the field twice.
  const isInSidePane = useObservable(designer.ui.coveredInsets).bottom === undefined;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <KeyboardAwareScrollView
      enabled={isInSidePane}
      bottomOffset={spacing.xl}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
