// The usual connection settings of each CPU family, for the connection form.
import type { ConnectionOf } from '../../domain/connection';
import type { MessageKey } from '../../domain/message';

type S7Params = ConnectionOf<'S7'>['params'];

export interface S7CpuPreset {
  id: string;
  labelKey: MessageKey;
  /** Replaces all of a connection's params. TSAPs, where present, replace rack and slot. */
  params: S7Params;
}

export const S7_CPU_PRESETS: readonly S7CpuPreset[] = [
  { id: 's71200', labelKey: 's7.cpu.s71200', params: { rack: 0, slot: 1 } },
  { id: 's7300', labelKey: 's7.cpu.s7300', params: { rack: 0, slot: 2 } },
  { id: 's7400', labelKey: 's7.cpu.s7400', params: { rack: 0, slot: 3 } },
  {
    id: 'logo',
    labelKey: 's7.cpu.logo',
    params: { rack: 0, slot: 1, localTsap: 0x0300, remoteTsap: 0x0200 },
  },
  {
    id: 's7200',
    labelKey: 's7.cpu.s7200',
    params: { rack: 0, slot: 1, localTsap: 0x1000, remoteTsap: 0x1001 },
  },
];

export function findS7CpuPreset(params: S7Params): S7CpuPreset | undefined {
  const keys = ['rack', 'slot', 'localTsap', 'remoteTsap'] as const;
  return S7_CPU_PRESETS.find((preset) => keys.every((key) => preset.params[key] === params[key]));
}
