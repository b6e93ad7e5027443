// Draws a valve with its actuator.
import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Equipment, type EquipmentContent, type SymbolStyle } from '../drawing/Equipment';

const VALVE_PATH = 'M-15 -10L15 10V-10L-15 10ZM0 0V-15M-9 -15A9 8 0 0 1 9 -15Z';

function drawValve({ bodyProps, transform }: SymbolStyle): ReactNode {
  return <Path d={VALVE_PATH} {...bodyProps} transform={transform} />;
}

export function Valve(content: EquipmentContent): ReactElement {
  const bottomExtent = content.widget.props.rotation === 0 ? 15 : undefined;
  return <Equipment content={content} drawSymbol={drawValve} bottomExtent={bottomExtent} />;
}
