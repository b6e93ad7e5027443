import type { Catalog } from '../en';

export const settings: Catalog['settings'] = {
  sections: { appearance: 'Darstellung', runtime: 'Runtime', about: 'Info' },
  language: 'Sprache',
  systemDefault: 'Wie im System',
  theme: 'Farbschema',
  themes: { light: 'Hell', dark: 'Dunkel' },
  keepAwake: 'Display eingeschaltet lassen',
  keepAwakeHelp: 'Solange ein Bild läuft',
  defaultPoll: 'Erfassungszyklus',
  defaultPollHelp: 'Vorgabe für neue Verbindungen',
  milliseconds: '{{value}} ms',
  wifiOnly: 'Geräte nur über WLAN erreichen',
  wifiOnlyHelp:
    'Für ein Anlagen-WLAN ohne Internet, das Android sonst umgehen kann. Starten Sie Tagdeck nach dem Ausschalten neu.',
  plan: 'Tarif',
  version: 'Version',
  safety:
    'Tagdeck ist keine Sicherheitseinrichtung und kein Not-Halt. Bei einem Smartphone können Strom oder Netzwerk jederzeit ausfallen.',
};
