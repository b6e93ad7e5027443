// A Modbus project with one alarm and two panels, for specs.
import { alarmSchema } from '../../src/domain/alarm';
import { buildPanel, buildWidget } from '../documentBuilders';
import type { AppPage } from './AppPage';
import { buildModbusProject, expect } from './modbusPanel';

export const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'setpoint' } });
const alarm = alarmSchema.parse({
  id: 'high',
  tagId: 'setpoint',
  condition: 'above',
  limit: 80,
  deadband: 5,
  message: 'Too high',
  priority: 'high',
});

/** The display is on the start panel, and "Spare" is empty. */
export function buildAlarmProject(port: number, widgets = [display]) {
  const document = buildModbusProject(port, widgets);
  const panels = [...document.panels, buildPanel({ name: 'Spare' })];
  return { ...document, panels, alarms: [alarm] };
}

export async function openSparePanel(app: AppPage) {
  await app.tap('Menu');
  await app.tap('Spare', 'radio');
  await expect(app.findText('This panel is empty')).toBeVisible();
}
