// The palette at the left of the canvas, on a tablet.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../../theme/useTheme';
import type { DesignerProps } from '../designer';
import { Palette } from './Palette';

const WIDTH = 288;

export function PalettePane({ designer }: DesignerProps): ReactElement {
  const { left } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.pane, { width: WIDTH + left, paddingLeft: left }]}>
      <Palette designer={designer} columnCount={3} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
