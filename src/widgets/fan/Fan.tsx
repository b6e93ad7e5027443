// Draws a fan with its outlet.
import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Equipment, type EquipmentContent, type SymbolStyle } from '../drawing/Equipment';

const BLADE_PATH = 'M0 0C-9 -5 -7 -15 1 -15C8 -15 5 -6 0 0Z';

function drawFan({ bodyProps, detailColor, baseColor, transform }: SymbolStyle): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0 -20H24V-23H28V-3H24V-6H0Z" fill={baseColor} />
      <Circle r={20} {...bodyProps} />
      {[0, 120, 240].map((angle) => (
        <Path key={angle} d={BLADE_PATH} fill={detailColor} transform={`rotate(${angle})`} />
      ))}
      <Circle r={3} fill={bodyProps.fill} stroke={detailColor} strokeWidth={1.5} />
    </G>
  );
}

export function Fan(content: EquipmentContent): ReactElement {
  return <Equipment content={content} drawSymbol={drawFan} />;
}
