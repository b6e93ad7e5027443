// Draws a motor with its shaft. The letter stays upright.
import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { Equipment, type EquipmentContent, type SymbolStyle } from '../drawing/Equipment';

function drawMotor({ bodyProps, detailColor, baseColor, transform }: SymbolStyle): ReactNode {
  return (
    <>
      <G transform={transform}>
        <Path d="M18 -3H30V3H18ZM-12 14H12L16 22H-16ZM-8 -21H8V-14H-8Z" fill={baseColor} />
        <Path
          d="M-14 -15H15Q20 -15 20 -10V10Q20 15 15 15H-14Q-22 15 -22 7V-7Q-22 -15 -14 -15Z"
          {...bodyProps}
        />
      </G>
      <Path
        d="M-7 7V-7L0 3L7 -7V7"
        fill="none"
        stroke={detailColor}
        strokeWidth={2.8}
        strokeLinecap="round"
      />
    </>
  );
}

export function Motor(content: EquipmentContent): ReactElement {
  return <Equipment content={content} drawSymbol={drawMotor} />;
}
