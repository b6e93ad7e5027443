// The drawing of an empty or error state: a small panel, with a badge that says what is missing.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

export type IllustrationKind = 'panel' | 'device' | 'list';

const FILL_COLOR = '#4a7bb7';

interface IllustrationProps {
  kind: IllustrationKind;
  badgeIcon: IconName;
}

export function Illustration({ kind, badgeIcon }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const track = colors.border;
  return (
    <View aria-hidden>
      <Svg width={208} height={156} viewBox="0 0 208 156">
        <Ellipse cx={104} cy={78} rx={104} ry={78} fill={colors.primarySoft} />
        <Rect
          x={28}
          y={22}
          width={152}
          height={108}
          rx={14}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3}
        />
        <G fill="none" strokeWidth={8} strokeLinecap="round">
          {kind === 'panel' && (
            <>
              <Path d="M54 84a21 21 0 1 1 34 0" stroke={track} />
              <Path d="M54 84a21 21 0 0 1 31-28" stroke={FILL_COLOR} />
              <Rect
                x={112}
                y={42}
                width={52}
                height={42}
                rx={8}
                stroke={colors.secondaryText}
                strokeWidth={1.5}
                strokeDasharray="4 5"
              />
              <Path d="M50 107h110" stroke={track} />
              <Path d="M50 107h64" stroke={FILL_COLOR} />
            </>
          )}
          {kind === 'device' && (
            <>
              <Path d="M80 23v106M114 23v106M148 23v106" stroke={track} strokeWidth={2} />
              <Path d="M46 44h16" stroke={FILL_COLOR} />
              <Rect
                x={44}
                y={90}
                width={20}
                height={20}
                rx={3}
                stroke={FILL_COLOR}
                strokeWidth={3}
              />
              {[44, 65, 86, 107].map((y, index) => (
                <G key={y}>
                  <Circle cx={97} cy={y} r={4} fill={index === 2 ? track : FILL_COLOR} />
                  <Circle cx={131} cy={y} r={4} fill={index === 1 ? FILL_COLOR : track} />
                </G>
              ))}
            </>
          )}
          {kind === 'list' &&
            [50, 76, 102].map((y, index) => (
              <G key={y}>
                <Circle cx={52} cy={y} r={5} fill={FILL_COLOR} />
                <Path d={`M70 ${y}h${[74, 52, 64][index]}`} stroke={track} />
              </G>
            ))}
        </G>
      </Svg>
      <View style={styles.badge}>
        <Icon name={badgeIcon} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    left: 154,
    top: 66,
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
