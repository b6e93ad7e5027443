// The Runtime menu, view-only and the operator lock.
import type { Catalog } from '../en';

export const lock: Catalog['lock'] = {
  menu: {
    title: 'Menu',
    options: 'Runtime',
    viewOnly: 'Consultation seule',
    viewOnlyHelp: 'Les commandes n’écrivent rien.',
    sound: 'Son d’alarme',
    vibration: 'Vibration d’alarme',
    lock: 'Verrouiller le Runtime',
    lockHelp: 'Il faudra un code PIN pour le quitter.',
    unlock: 'Déverrouiller le Runtime',
    unlockHelp: 'Le Runtime est verrouillé par un code PIN.',
  },
  viewOnlyReason: 'Consultation seule : les commandes n’écrivent rien.',
  locked: 'Le Runtime est verrouillé.',
  unlocked: 'Le Runtime est déverrouillé.',
  gate: {
    title: 'Le Runtime est verrouillé',
    text: 'Cet écran nécessite le code PIN.',
    back: 'Retour à la vue',
  },
  setup: {
    choose: 'Choisissez un code PIN de {{min}} à {{max}} chiffres.',
    repeat: 'Saisissez à nouveau le même code PIN.',
    enter: 'Saisissez le code PIN de ce projet.',
    warning: 'Un code PIN oublié est irrécupérable. Exportez ou sauvegardez d’abord vos projets.',
    mismatch: 'Les codes PIN diffèrent. Recommencez.',
    next: 'Suivant',
    lock: 'Verrouiller',
    chooseNew: 'Choisir un nouveau code PIN',
  },
  prompt: {
    title: 'Saisir le code PIN',
    unlock: 'Le code PIN déverrouille le Runtime.',
    changeOption: 'Le code PIN est nécessaire. Le Runtime reste verrouillé.',
    trustCertificate: 'Approuver un certificat nécessite le code PIN. Le Runtime reste verrouillé.',
    unlockAction: 'Déverrouiller',
    continueAction: 'Continuer',
  },
  pad: {
    digitCount_one: '{{count}} chiffre saisi',
    digitCount_other: '{{count}} chiffres saisis',
    wrong: 'Code PIN incorrect.',
    throttled: 'Trop de codes PIN incorrects. Réessayez dans {{seconds}} s.',
  },
};
