// An empty or error state: an illustration, one sentence and the next action.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Illustration, type IllustrationKind } from './Illustration';

interface EmptyStateProps {
  title: string;
  text: string;
  illustration?: IllustrationKind;
  badgeIcon?: IconName;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  text,
  illustration = 'list',
  badgeIcon = 'add',
  children,
}: EmptyStateProps): ReactElement {
  // In a short window, the illustration would push the actions out of view.
  const isIllustrated = !useIsShortWindow();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isIllustrated && <Illustration kind={illustration} badgeIcon={badgeIcon} />}
      <View style={styles.group}>
        <AppText role="heading" variant="screenTitle" style={[styles.centered, styles.title]}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.centered}>
          {text}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.xl,
  },
  group: { width: '100%', maxWidth: 312, gap: 10 },
  centered: { textAlign: 'center' },
  title: { fontSize: 20 },
});
