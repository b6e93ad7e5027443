// Draws a pump, whose triangle points in the direction of flow.
import type { ReactElement, ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Equipment, type EquipmentContent, type SymbolStyle } from '../drawing/Equipment';

function drawPump({ bodyProps, detailColor, baseColor, transform }: SymbolStyle): ReactNode {
  return (
    <>
      <Path d="M-8 14H8L14 25H-14Z" fill={baseColor} />
      <Circle r={18.5} {...bodyProps} />
      <Path d="M-6 -9.5L10.5 0L-6 9.5Z" fill={detailColor} transform={transform} />
    </>
  );
}

export function Pump(content: EquipmentContent): ReactElement {
  return <Equipment content={content} drawSymbol={drawPump} />;
}
