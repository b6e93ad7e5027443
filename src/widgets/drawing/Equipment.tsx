// A pump, motor, fan or valve: solid while on, hollow while off, dashed while neither.
import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';
import { Drawing } from './Drawing';
import { createSquare } from './DrawingContext';
import { selectTextColor } from './palette';
import { getDrawnState } from '../reading/describeReading';
import type { WidgetComponentProps } from '../widgetComponent';
import { SymbolLabel } from './SymbolLabel';

/** A symbol is drawn in a square of this side, centered on the origin, where its pipe passes. */
const SYMBOL_SIDE = 64;
const MIN_LABELED_HEIGHT = 48;

export type EquipmentContent = WidgetComponentProps<'pump' | 'motor' | 'fan' | 'valve'>;

export interface SymbolStyle {
  bodyProps: { fill: string; stroke: string; strokeWidth: number; strokeDasharray?: string };
  /** For marks on the body. */
  detailColor: string;
  baseColor: string;
  transform: string;
}

interface EquipmentProps {
  content: EquipmentContent;
  drawSymbol(style: SymbolStyle): ReactNode;
  /** How far the symbol reaches below its center, in symbol units. */
  bottomExtent?: number;
}

function createSymbolStyle({ widget: { props }, reading, palette }: EquipmentContent): SymbolStyle {
  const state = getDrawnState(reading, props);
  const stateColor = {
    on: props.onColor ?? palette.primary,
    off: props.offColor,
    neither: undefined,
  }[state];
  const isFaulted = reading.fault === 'active';
  const solidColor = isFaulted && state === 'on' ? palette.danger : stateColor;
  const lineColor = isFaulted ? palette.danger : state === 'off' ? palette.idle : palette.caption;
  return {
    bodyProps: {
      fill: solidColor ?? palette.card,
      stroke: isFaulted ? lineColor : (solidColor ?? lineColor),
      strokeWidth: 2.2,
      strokeDasharray: state === 'neither' ? '4 3' : undefined,
    },
    detailColor: solidColor ? selectTextColor(solidColor) : lineColor,
    baseColor: palette.idle,
    transform: `rotate(${props.rotation})`,
  };
}

export function Equipment({
  content,
  drawSymbol,
  bottomExtent = 28,
}: EquipmentProps): ReactElement {
  const {
    widget: { props, w, h },
    reading,
    palette,
    caption,
    valueText,
    detailScale,
    source,
  } = content;
  const isFaulted = reading.fault === 'active';
  const fontSize = props.fontSize ?? 11.5 * detailScale;
  // Without a caption the label still appears for a value that the drawing cannot show.
  const isNeither = getDrawnState(reading, props) === 'neither';
  const hasLabel = props.isCaptionVisible && h >= MIN_LABELED_HEIGHT;
  const labelHeight = Math.min(fontSize * (16 / 11.5), h / 2);
  const symbolHeight = hasLabel ? h - labelHeight : h;
  const side = Math.min(w, symbolHeight);
  const labelY = Math.min(h - labelHeight, symbolHeight / 2 + (side * bottomExtent) / SYMBOL_SIDE);
  // "P-101 7" would read as a name.
  const stateText = isNeither && reading.quality === 'Good' ? `= ${valueText}` : valueText;
  return (
    <>
      <Drawing {...createSquare(w / 2, symbolHeight / 2, side)}>
        <G
          transform={`translate(${w / 2} ${symbolHeight / 2}) scale(${side / SYMBOL_SIDE})`}
          strokeLinejoin="round"
        >
          {drawSymbol(createSymbolStyle(content))}
        </G>
      </Drawing>
      {(hasLabel || isNeither) && (
        <SymbolLabel
          rect={{ x: 0, y: labelY, w, h: labelHeight }}
          caption={hasLabel ? caption : ''}
          stateText={isFaulted ? source.translate('widgets.states.fault') : stateText}
          color={isFaulted ? palette.danger : (props.textColor ?? palette.caption)}
          fontSize={fontSize}
        />
      )}
    </>
  );
}
