// The Simulate switch, its banner, and the sheet that sets simulated tags.
import type { Catalog } from '../en';

export const simulation: Catalog['simulation'] = {
  title: 'Simulation',
  menuHelp: 'Essayer la vue sans ses appareils.',
  switchLabel: 'Simuler',
  switchHelp: 'Exécuter sans l’appareil. Les valeurs restent sur ce téléphone.',
  simulating: 'Simulation',
  previewNotice: 'Ces valeurs sont simulées, et non lues dans l’appareil.',
  banner: {
    label: 'Simulation : {{names}}. Définir les valeurs',
    text: 'Non réel : {{names}}',
    action: 'Valeurs',
  },
  stop: {
    title: 'Utiliser l’appareil réel ?',
    text: 'La vue se connectera à {{name}} et ses commandes écriront dans la machine.',
    confirm: 'Connecter',
  },
  off: {
    title: 'Appareil réel utilisé',
    text: 'Activez Simuler pour définir à la main les valeurs de cette connexion.',
  },
  noTags: 'Cette connexion n’a aucune variable à simuler.',
  signal: 'Signal',
  signals: { value: 'Valeur', sine: 'Sinus', ramp: 'Rampe' },
  waveform: '{{signal}}, {{seconds}} s',
  minimum: 'De',
  maximum: 'À',
  period: 'Période',
  boolWaveformHelp: 'La variable est active pendant la moitié de chaque période.',
  quality: 'Qualité',
  qualities: { Good: 'Bonne', Uncertain: 'Incertaine', Bad: 'Mauvaise' },
  apply: 'Appliquer',
};
