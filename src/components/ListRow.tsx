// A row with a title, a subtitle and something at either end.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type Colors } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Under the subtitle, for a badge that would leave the texts too little width as trailing. */
  badge?: ReactNode;
  icon?: IconName;
  iconColor?: keyof Colors;
  /** Text at the end of the row, such as a setting's value. */
  value?: string;
  /** Not for controls, if the row has onPress: a screen reader treats the row as one element. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a checkbox or a radio button. */
  selection?: { kind: 'checkbox' | 'radio'; isSelected: boolean };
  isDanger?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
}

const SELECTION_ICONS = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
} as const;

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, value, selection, isDanger, onPress, style } = props;
  const content = (
    <>
      {selection && (
        <Icon
          name={SELECTION_ICONS[selection.kind][selection.isSelected ? 1 : 0]}
          color={selection.isSelected ? 'primary' : 'secondaryText'}
        />
      )}
      {icon && <Icon name={icon} color={isDanger ? 'dangerText' : props.iconColor} />}
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          color={isDanger ? 'dangerText' : 'text'}
          numberOfLines={props.titleLineCount ?? 2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={props.subtitleLineCount ?? 3}
          >
            {subtitle}
          </AppText>
        ) : null}
        {props.badge && <View style={styles.badge}>{props.badge}</View>}
      </View>
      {value ? (
        <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-right" size={20} color="secondaryText" />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={selection?.kind}
      aria-checked={selection?.isSelected}
      isDisabled={props.isDisabled}
      onPress={() => onPress()}
      onLongPress={props.onLongPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
  value: { maxWidth: '45%' },
});
