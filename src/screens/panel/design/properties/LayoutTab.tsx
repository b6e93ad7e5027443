// Position, size, alignment, order and lock of the selection.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../../components/fields/FieldFrame';
import { SwitchField } from '../../../../components/fields/SwitchField';
import type { IconName } from '../../../../components/Icon';
import { Row } from '../../../../components/Row';
import {
  alignWidgets,
  distributeWidgets,
  matchWidgetSizes,
  MIN_DISTRIBUTED_COUNT,
  restackWidgets,
  type Alignment,
  type Axis,
  type StackMove,
} from '../../../../designer/arrange';
import type { WidgetIds } from '../../../../designer/frames';
import { setLocked } from '../../../../designer/widgetEdits';
import type { Panel } from '../../../../domain/panel';
import type { Widget } from '../../../../widgets/definitions';
import type { DesignerProps } from '../designer';
import { ToolButton, type ToolButtonProps } from '../ToolButton';
import { FrameFields } from './FrameFields';
import { NudgePad } from './NudgePad';

const ALIGNMENT_ICONS: Record<Alignment, IconName> = {
  left: 'align-horizontal-left',
  center: 'align-horizontal-center',
  right: 'align-horizontal-right',
  top: 'align-vertical-top',
  middle: 'align-vertical-center',
  bottom: 'align-vertical-bottom',
};
const STACK_ICONS: Record<StackMove, IconName> = {
  front: 'flip-to-front',
  forward: 'move-up',
  backward: 'move-down',
  back: 'flip-to-back',
};
const DISTRIBUTE_ICONS: Record<Axis, IconName> = {
  x: 'horizontal-distribute',
  y: 'vertical-distribute',
};
const SIZE_ICONS: Record<Axis, IconName> = { x: 'settings-ethernet', y: 'height' };

export function LayoutTab({
  designer: { editor },
  widgets,
}: DesignerProps & { widgets: readonly Widget[] }): ReactElement {
  const { t } = useTranslation();
  const isSingle = widgets.length === 1;
  const isLocked = widgets.every((widget) => widget.isLocked);

  function renderTools<Command extends string>(
    icons: Record<Command, IconName>,
    edit: (panel: Panel, widgetIds: WidgetIds, command: Command) => Panel,
    getLabel: (command: Command) => string,
    buttonProps: Partial<ToolButtonProps> = {},
  ): ReactElement[] {
    return (Object.keys(icons) as Command[]).map((command) => (
      <ToolButton
        key={command}
        icon={icons[command]}
        label={getLabel(command)}
        onPress={() => editor.apply((panel, selection) => edit(panel, selection, command))}
        {...buttonProps}
      />
    ));
  }

  const lockSwitch = (
    <SwitchField
      label={t('designer.layout.lock')}
      help={t('designer.layout.lockHelp')}
      value={isLocked}
      onChange={(value) => editor.apply((panel, selection) => setLocked(panel, selection, value))}
    />
  );
  if (isLocked) return lockSwitch;

  return (
    <>
      {isSingle && <FrameFields editor={editor} widgets={widgets} />}
      <FieldFrame label={t(isSingle ? 'designer.layout.alignToPanel' : 'designer.layout.align')}>
        <Row>
          {renderTools(
            ALIGNMENT_ICONS,
            alignWidgets,
            (name) => t(`designer.layout.alignments.${name}`),
            { isLabelHidden: true },
          )}
        </Row>
      </FieldFrame>
      {!isSingle && (
        <FieldFrame label={t('designer.layout.spacing')}>
          <Row>
            {renderTools(
              DISTRIBUTE_ICONS,
              distributeWidgets,
              (axis) => t(`designer.layout.distribute.${axis}`),
              { isDisabled: widgets.length < MIN_DISTRIBUTED_COUNT },
            )}
            {renderTools(SIZE_ICONS, matchWidgetSizes, (axis) =>
              t(`designer.layout.matchSize.${axis}`),
            )}
          </Row>
        </FieldFrame>
      )}
      <NudgePad editor={editor} />
      <FieldFrame label={t('designer.layout.order')}>
        <Row>
          {renderTools(STACK_ICONS, restackWidgets, (move) =>
            t(`designer.layout.stackMoves.${move}`),
          )}
        </Row>
      </FieldFrame>
      {!isSingle && <FrameFields editor={editor} widgets={widgets} />}
      {lockSwitch}
    </>
  );
}
