// A positioned Text whose string comes from a context. A new value of the same size then updates
// only the string, and skips the style processing that is most of a Text's cost.
import { createContext, memo, useContext, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../theme/tokens';
import { LINE_HEIGHT } from './textMetrics';

export const TextContentContext = createContext('');

/** Lengths are in screen points. */
interface StyledTextProps {
  left: number;
  top: number;
  width: number;
  fontSize: number;
  lineCount: number;
  color: string;
  weight: keyof typeof fonts;
  align: 'left' | 'center' | 'right';
  hasTabularFigures: boolean;
  suffix?: string;
  suffixColor?: string;
  suffixScale: number;
}

function TextContent(): string {
  return useContext(TextContentContext);
}

export const StyledText = memo(function StyledText(props: StyledTextProps): ReactElement {
  const { left, top, width, fontSize, color, suffix, suffixColor, suffixScale } = props;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={props.lineCount}
      style={[
        styles.text,
        props.hasTabularFigures && styles.figures,
        {
          left,
          top,
          width,
          color,
          fontSize,
          fontFamily: fonts[props.weight],
          lineHeight: fontSize * LINE_HEIGHT,
          textAlign: props.align,
        },
      ]}
    >
      <TextContent />
      {suffix ? (
        <Text
          allowFontScaling={false}
          style={[styles.suffix, { color: suffixColor, fontSize: fontSize * suffixScale }]}
        >{` ${suffix}`}</Text>
      ) : null}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { position: 'absolute', includeFontPadding: false },
  figures: { fontVariant: ['tabular-nums'] },
  suffix: { fontFamily: fonts.medium },
});
