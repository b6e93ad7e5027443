// An icon on a tinted square, at the start of a card or sheet.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tone';

export function IconTile({ name, tone = 'info' }: { name: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONE_COLORS[tone].background] }]}>
      <Icon name={name} color={TONE_COLORS[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
