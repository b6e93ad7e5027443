// Binding roles that several widget types share.
import type { BindingDefinition, DataKind } from './widgetDefinition';

export const ON_OFF_KINDS: readonly DataKind[] = ['boolean', 'number'];

export function createValueBinding(dataKinds: readonly DataKind[]): BindingDefinition {
  const labelKey = 'widgets.roles.value';
  return { role: 'value', labelKey, dataKinds, isRequired: true, isWritten: false };
}

export function createControlBindings(dataKinds: readonly DataKind[]): BindingDefinition[] {
  return [
    { ...createValueBinding(dataKinds), isWritten: true },
    {
      role: 'write',
      labelKey: 'widgets.roles.write',
      helpKey: 'widgets.help.write',
      dataKinds,
      isRequired: false,
      isWritten: true,
    },
    {
      role: 'enable',
      labelKey: 'widgets.roles.enable',
      helpKey: 'widgets.help.enable',
      dataKinds: ['boolean'],
      isRequired: false,
      isWritten: false,
    },
  ];
}

export const faultBinding: BindingDefinition = {
  role: 'fault',
  labelKey: 'widgets.roles.fault',
  helpKey: 'widgets.help.fault',
  dataKinds: ON_OFF_KINDS,
  isRequired: false,
  isWritten: false,
};
