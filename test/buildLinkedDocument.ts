// A document that has every kind of reference.
import { alarmSchema } from '../src/domain/alarm';
import type { ProjectDocument } from '../src/domain/projectDocument';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from './documentBuilders';

export function buildLinkedDocument(): ProjectDocument {
  const tags = [
    buildTag({ id: 'speed', name: 'D1_Speed', address: '40001', scaleFactorTagId: 'factor' }),
    buildTag({ id: 'factor', name: 'D1_Factor', address: '40002' }),
    buildTag({ id: 'setpoint', name: 'D1_Setpoint', address: '40003', access: 'ReadWrite' }),
  ];
  const widgets = [
    buildWidget({
      id: 'input',
      type: 'numericInput',
      bindings: { value: 'speed', write: 'setpoint' },
    }),
    buildWidget({ id: 'link', type: 'navigationButton', props: { targetPanelId: 'details' } }),
  ];
  return buildDocument({
    project: { id: 'project' },
    panels: [buildPanel({ id: 'overview', widgets }), buildPanel({ id: 'details' })],
    connections: [buildConnection({ id: 'plc', tags })],
    alarms: [
      alarmSchema.parse({ id: 'fast', tagId: 'speed', condition: 'above', message: 'D1 too fast' }),
    ],
  });
}
