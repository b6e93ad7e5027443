// The Simulate switch, its banner, and the sheet that sets simulated tags.
import type { Catalog } from '../en';

export const simulation: Catalog['simulation'] = {
  title: 'Simulación',
  menuHelp: 'Pruebe la pantalla sin sus dispositivos.',
  switchLabel: 'Simular',
  switchHelp: 'Ejecutar sin el dispositivo. Los valores se quedan en este teléfono.',
  simulating: 'Simulando',
  previewNotice: 'Estos valores son simulados, no leídos del dispositivo.',
  banner: {
    label: 'Simulación: {{names}}. Fijar valores',
    text: 'No es real: {{names}}',
    action: 'Fijar valores',
  },
  stop: {
    title: '¿Usar el dispositivo real?',
    text: 'La pantalla se conectará a {{name}} y sus mandos escribirán en la máquina.',
    confirm: 'Conectar',
  },
  off: {
    title: 'Usando el dispositivo real',
    text: 'Active Simular para fijar a mano los valores de esta conexión.',
  },
  noTags: 'Esta conexión no tiene variables que simular.',
  signal: 'Señal',
  signals: { value: 'Valor', sine: 'Seno', ramp: 'Rampa' },
  waveform: '{{signal}}, {{seconds}} s',
  minimum: 'Desde',
  maximum: 'Hasta',
  period: 'Periodo',
  boolWaveformHelp: 'La variable está activa la mitad de cada periodo.',
  quality: 'Calidad',
  qualities: { Good: 'Buena', Uncertain: 'Incierta', Bad: 'Mala' },
  apply: 'Aplicar',
};
