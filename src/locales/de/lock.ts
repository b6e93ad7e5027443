// The Runtime menu, view-only and the operator lock.
import type { Catalog } from '../en';

export const lock: Catalog['lock'] = {
  menu: {
    title: 'Menü',
    options: 'Runtime',
    viewOnly: 'Nur beobachten',
    viewOnlyHelp: 'Bedienelemente schreiben nichts.',
    sound: 'Alarmton',
    vibration: 'Alarmvibration',
    lock: 'Runtime sperren',
    lockHelp: 'Zum Verlassen ist dann eine PIN nötig.',
    unlock: 'Runtime entsperren',
    unlockHelp: 'Die Runtime ist mit einer PIN gesperrt.',
  },
  viewOnlyReason: 'Nur beobachten: Die Bedienelemente schreiben nichts.',
  locked: 'Die Runtime ist gesperrt.',
  unlocked: 'Die Runtime ist entsperrt.',
  gate: {
    title: 'Die Runtime ist gesperrt',
    text: 'Diese Ansicht erfordert die PIN.',
    back: 'Zurück zum Bild',
  },
  setup: {
    choose: 'Wählen Sie eine PIN mit {{min}} bis {{max}} Ziffern.',
    repeat: 'Geben Sie dieselbe PIN erneut ein.',
    enter: 'Geben Sie die PIN dieses Projekts ein.',
    warning:
      'Eine vergessene PIN lässt sich nicht wiederherstellen. Exportieren oder sichern Sie zuerst Ihre Projekte.',
    mismatch: 'Die PINs stimmen nicht überein. Beginnen Sie neu.',
    next: 'Weiter',
    lock: 'Sperren',
    chooseNew: 'Neue PIN wählen',
  },
  prompt: {
    title: 'PIN eingeben',
    unlock: 'Die PIN entsperrt die Runtime.',
    changeOption: 'Dafür ist die PIN nötig. Die Runtime bleibt gesperrt.',
    trustCertificate:
      'Um einem Zertifikat zu vertrauen, ist die PIN nötig. Die Runtime bleibt gesperrt.',
    unlockAction: 'Entsperren',
    continueAction: 'Weiter',
  },
  pad: {
    digitCount_one: '{{count}} Ziffer eingegeben',
    digitCount_other: '{{count}} Ziffern eingegeben',
    wrong: 'Falsche PIN.',
    throttled: 'Zu viele falsche PINs. Versuchen Sie es in {{seconds}} s erneut.',
  },
};
