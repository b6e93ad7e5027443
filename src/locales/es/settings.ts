import type { Catalog } from '../en';

export const settings: Catalog['settings'] = {
  sections: { appearance: 'Apariencia', runtime: 'Runtime', about: 'Acerca de' },
  language: 'Idioma',
  systemDefault: 'Como el sistema',
  theme: 'Tema',
  themes: { light: 'Claro', dark: 'Oscuro' },
  keepAwake: 'Evitar el reposo',
  keepAwakeHelp: 'Mientras se ejecuta una pantalla',
  defaultPoll: 'Ciclo de adquisición',
  defaultPollHelp: 'Predeterminado para conexiones nuevas',
  milliseconds: '{{value}} ms',
  wifiOnly: 'Acceder a dispositivos solo por wifi',
  wifiOnlyHelp:
    'Para una wifi de planta sin Internet, que Android puede ignorar. Reinicie Tagdeck tras desactivar esta opción.',
  plan: 'Plan',
  version: 'Versión',
  safety:
    'Tagdeck no es un dispositivo de seguridad ni una parada de emergencia. Un teléfono puede apagarse o perder la red en cualquier momento.',
};
