// The "?" of a value that is not known.
import type { ReactElement } from 'react';
import type { Rect } from '../../domain/geometry';
import { Box } from '../drawing/Box';
import { FittedText } from '../drawing/FittedText';
import type { Palette } from '../drawing/palette';

export function QuestionBadge({ palette, ...rect }: Rect & { palette: Palette }): ReactElement {
  return (
    <>
      <Box {...rect} radius={rect.w} fill={palette.card} stroke={palette.idle} />
      <FittedText
        {...rect}
        text="?"
        color={palette.text}
        maxFontSize={rect.h * 0.62}
        weight="bold"
        align="center"
      />
    </>
  );
}
