// The diagonal stripes over a widget whose value is Bad.
import { memo, useContext, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Size } from '../../domain/geometry';
import { Box } from '../drawing/Box';
import { Drawing } from '../drawing/Drawing';
import { DrawingContext } from '../drawing/DrawingContext';

const STRIPE_SPACING = 12;
const MIN_SCREEN_SPACING = 5;

export const Hatching = memo(function Hatching(
  props: Size & { radius: number; color: string },
): ReactElement {
  const { w, h, radius, color } = props;
  const spacing = Math.max(STRIPE_SPACING, MIN_SCREEN_SPACING / useContext(DrawingContext).scale);
  let path = '';
  for (let x = spacing / 2; x < w + h; x += spacing) path += `M${x + 4} -4l${-h - 8} ${h + 8}`;
  return (
    <Box x={0} y={0} w={w} h={h} radius={radius}>
      <Drawing x={0} y={0} w={w} h={h}>
        <Path d={path} stroke={color} strokeOpacity={0.26} strokeWidth={spacing / 4} />
      </Drawing>
    </Box>
  );
});
