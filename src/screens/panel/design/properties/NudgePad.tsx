// Moves the selection by one pixel or one grid step.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../../components/fields/FieldFrame';
import { Row } from '../../../../components/Row';
import { moveWidgets } from '../../../../designer/frames';
import type { PanelEditor } from '../../../../designer/PanelEditor';
import { GRID_SIZE } from '../../../../designer/snapping';
import { ToolButton } from '../ToolButton';

const NUDGES = [
  { direction: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { direction: 'up', icon: 'arrow-upward', x: 0, y: -1 },
  { direction: 'down', icon: 'arrow-downward', x: 0, y: 1 },
  { direction: 'right', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

export function NudgePad({ editor }: { editor: PanelEditor }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState(1);
  return (
    <FieldFrame label={t('designer.layout.nudge')}>
      <Row>
        {NUDGES.map(({ direction, icon, x, y }) => (
          <ToolButton
            key={direction}
            isLabelHidden
            icon={icon}
            label={t(`designer.layout.nudges.${direction}`)}
            onPress={() =>
              editor.apply((panel, selection) =>
                moveWidgets(panel, selection, { x: x * step, y: y * step }),
              )
            }
          />
        ))}
        <ToolButton
          icon="straighten"
          label={t('designer.layout.step', { count: step })}
          accessibilityLabel={t('designer.layout.stepLabel', { count: step })}
          onPress={() => setStep(step === 1 ? GRID_SIZE : 1)}
        />
      </Row>
    </FieldFrame>
  );
}
