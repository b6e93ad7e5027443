// The backdrop, handle, heading and motion of a Sheet.
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../hooks/useBackButton';
import { radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tone';
import { SheetEditContext, useSheetDismissal } from './useSheetDismissal';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const ENTER_DISTANCE = 160;
const LIST_HEIGHT = 720;

export interface SheetProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Called for the backdrop, a drag down and Android's back button. */
  onClose(): void;
  /** Asks before onClose, once text has been typed in the sheet. */
  isForm?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list: the sheet is tall and adds no padding. */
  isList?: boolean;
  /** For a list that should leave some of the screen in view. */
  listHeight?: number;
  children?: ReactNode;
}

export function SheetFrame(props: SheetProps): ReactElement {
  const { title, subtitle, icon, iconTone, onClose, footer, isList, children } = props;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const styles = useStyles();

  const { markEdited, dismiss } = useSheetDismissal(onClose, props.isForm ?? false);
  useBackButton(dismiss);
  useEffect(() => progress.set(withTiming(1, { duration: 180 })), [progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(dismiss);
      dragOffset.set(withTiming(0, { duration: isDismissed ? 600 : 150 }));
    });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 3),
    paddingBottom: Math.max(bottom, -keyboardOffset.get()),
    transform: [{ translateY: dragOffset.get() + (1 - progress.get()) * ENTER_DISTANCE }],
  }));

  return (
    <View aria-modal style={[styles.container, { paddingTop: top + spacing.xl }]}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          onPress={dismiss}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, isList && { height: props.listHeight ?? LIST_HEIGHT }, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              {icon && <IconTile name={icon} tone={iconTone} />}
              <View style={styles.fill}>
                <AppText role="heading" variant="sheetTitle" numberOfLines={3}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="caption" color="secondaryText">
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
            </View>
          </View>
        </GestureDetector>
        <SheetEditContext value={markEdited}>
          {isList ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
            >
              {children}
            </ScrollView>
          )}
        </SheetEditContext>
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: 'rgba(15, 23, 42, 0.55)' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  header: {
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.fieldBorder,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
  // The gap is the footer's, so that it also parts the buttons from content that scrolls.
  aboveFooter: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
}));
