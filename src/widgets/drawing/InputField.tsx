// The outlined field with a pencil, which tells an input from a readout.
import type { ReactElement } from 'react';
import { Box } from './Box';
import { createSquare, insetRect } from './DrawingContext';
import { Glyph } from './Glyph';
import { ValueText } from './ValueText';
import type { WidgetComponentProps } from '../widgetComponent';

export function InputField(
  content: WidgetComponentProps<'numericInput'> | WidgetComponentProps<'textInput'>,
): ReactElement | null {
  const { body, palette, reading, detailScale } = content;
  if (reading.quality === 'Bad') return null;
  const field = insetRect(
    { ...body, y: body.y + detailScale },
    -Math.min(4 * detailScale, body.x / 2),
    detailScale,
  );
  const padding = Math.min(9 * detailScale, field.w / 12);
  const iconSize = Math.min(16 * detailScale, field.h * 0.7, field.w / 6);
  return (
    <>
      <Box
        {...field}
        radius={8 * detailScale}
        fill={reading.isPressed ? palette.track : palette.field}
        stroke={palette.fill}
      />
      <ValueText
        content={content}
        rect={{ ...field, x: field.x + padding, w: field.w - 2.5 * padding - iconSize }}
        defaultFontSize={field.h * (content.widget.type === 'textInput' ? 0.44 : 0.54)}
      />
      <Glyph
        {...createSquare(
          field.x + field.w - padding - iconSize / 2,
          field.y + field.h / 2,
          iconSize,
        )}
        name="edit"
        color={palette.fill}
      />
    </>
  );
}
