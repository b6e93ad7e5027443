// Draws an image, or a placeholder while there is none or this device lacks it.
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { Box } from '../drawing/Box';
import { createRectStyle, createSquare, DrawingContext } from '../drawing/DrawingContext';
import { Glyph } from '../drawing/Glyph';
import type { WidgetComponentProps } from '../widgetComponent';

export function Picture({
  widget: { props },
  body,
  palette,
  source: { loadImageUri },
}: WidgetComponentProps<'image'>): ReactElement {
  const { imageHash } = props;
  const { scale } = useContext(DrawingContext);
  const [loaded, setLoaded] = useState<{ imageHash: string; uri: string | null }>();

  useEffect(() => {
    if (!imageHash) return undefined;
    let isCurrent = true;
    const finishLoading = (uri: string | null): void => {
      if (isCurrent) setLoaded({ imageHash, uri });
    };
    loadImageUri(imageHash).then(finishLoading, () => finishLoading(null));
    return () => {
      isCurrent = false;
    };
  }, [imageHash, loadImageUri]);

  const uri = loaded?.imageHash === imageHash ? loaded.uri : undefined;
  if (imageHash && uri) {
    return (
      <Image
        source={{ uri }}
        resizeMode={props.fit}
        onError={() => setLoaded({ imageHash, uri: null })}
        style={[createRectStyle(body, scale), { borderRadius: props.cornerRadius * scale }]}
      />
    );
  }
  return (
    <>
      <Box
        {...body}
        radius={props.cornerRadius || 12}
        fill={palette.track}
        stroke={palette.idle}
        isDashed
      />
      <Glyph
        {...createSquare(body.w / 2, body.h / 2, Math.min(body.w / 2, body.h / 2, 64))}
        name={uri === null ? 'broken-image' : 'image'}
        color={palette.idle}
      />
    </>
  );
}
