// The Simulate switch, its banner, and the sheet that sets simulated tags.
import type { Catalog } from '../en';

export const simulation: Catalog['simulation'] = {
  title: 'Simulation',
  menuHelp: 'Das Bild ohne seine Geräte ausprobieren.',
  switchLabel: 'Simulieren',
  switchHelp: 'Ohne Gerät ausführen. Werte bleiben auf diesem Smartphone.',
  simulating: 'Simulation',
  previewNotice: 'Diese Werte sind simuliert und nicht aus dem Gerät gelesen.',
  banner: {
    label: 'Simulation: {{names}}. Werte setzen',
    text: 'Nicht echt: {{names}}',
    action: 'Werte setzen',
  },
  stop: {
    title: 'Das echte Gerät verwenden?',
    text: 'Das Bild verbindet sich mit {{name}}, und seine Bedienelemente schreiben in die Maschine.',
    confirm: 'Verbinden',
  },
  off: {
    title: 'Echtes Gerät aktiv',
    text: 'Schalten Sie „Simulieren“ ein, um die Werte dieser Verbindung von Hand zu setzen.',
  },
  noTags: 'Diese Verbindung hat keine Variablen zum Simulieren.',
  signal: 'Signal',
  signals: { value: 'Wert', sine: 'Sinus', ramp: 'Rampe' },
  waveform: '{{signal}}, {{seconds}} s',
  minimum: 'Von',
  maximum: 'Bis',
  period: 'Periode',
  boolWaveformHelp: 'Die Variable ist jeweils eine halbe Periode lang ein.',
  quality: 'Qualität',
  qualities: { Good: 'Gut', Uncertain: 'Unsicher', Bad: 'Schlecht' },
  apply: 'Übernehmen',
};
