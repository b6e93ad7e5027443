// A Material icon that fills a square of the widget.
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, useContext, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import type { Rect } from '../../domain/geometry';
import { createRectStyle, DrawingContext } from './DrawingContext';

const MIN_SCREEN_SIZE = 3;

export const Glyph = memo(function Glyph(
  props: Rect & { name: IconName; color: string },
): ReactElement | null {
  const { scale } = useContext(DrawingContext);
  const size = props.w * scale;
  if (size < MIN_SCREEN_SIZE) return null;
  const { left, top } = createRectStyle(props, scale);
  return (
    <MaterialIcons
      aria-hidden
      name={props.name}
      size={size}
      color={props.color}
      style={{ position: 'absolute', left, top, lineHeight: size }}
    />
  );
});
