import type { Catalog } from '../en';

export const settings: Catalog['settings'] = {
  sections: { appearance: 'Apparence', runtime: 'Runtime', about: 'À propos' },
  language: 'Langue',
  systemDefault: 'Comme le système',
  theme: 'Thème',
  themes: { light: 'Clair', dark: 'Sombre' },
  keepAwake: 'Garder l’écran allumé',
  keepAwakeHelp: 'Pendant l’exécution d’une vue',
  defaultPoll: 'Cycle d’acquisition',
  defaultPollHelp: 'Par défaut pour les nouvelles connexions',
  milliseconds: '{{value}} ms',
  wifiOnly: 'Joindre les appareils en Wi-Fi uniquement',
  wifiOnlyHelp:
    'Pour un Wi-Fi d’usine sans Internet, qu’Android peut contourner. Redémarrez Tagdeck après avoir désactivé cette option.',
  plan: 'Formule',
  version: 'Version',
  safety:
    'Tagdeck n’est ni un dispositif de sécurité ni un arrêt d’urgence. Un téléphone peut s’éteindre ou perdre le réseau à tout moment.',
};
