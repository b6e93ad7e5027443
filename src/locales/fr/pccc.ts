// PCCC addresses and processor statuses.
import type { Catalog } from '../en';

export const pccc: Catalog['pccc'] = {
  bitTooHigh: 'Numéro de bit 0–{{maxBitIndex}}',
  copyIo: 'Copiez cette E/S dans un fichier N ou B de l’automate.',
  invalidAddress: 'Saisissez un fichier et un élément, comme N7:0, B3:1/4, F8:2 ou T4:0.ACC',
  ioReadOnly:
    'Les entrées et sorties sont en lecture seule. Écrivez dans un fichier N ou B et recopiez-le dans l’automate.',
  longBitReadOnly:
    'Un bit d’un fichier L ne peut pas être écrit. Utilisez un bit d’un fichier N ou B.',
  meaning: {
    bit: 'Bit {{bitIndex}} de l’élément {{element}} du fichier {{file}}',
    element: 'Élément {{element}} du fichier {{file}}',
    inputBit: 'Bit d’entrée {{bitIndex}} du mot {{word}}, emplacement {{element}}',
    inputWord: 'Mot d’entrée {{word}}, emplacement {{element}}',
    member: '{{member}} de l’élément {{element}} du fichier {{file}}',
    outputBit: 'Bit de sortie {{bitIndex}} du mot {{word}}, emplacement {{element}}',
    outputWord: 'Mot de sortie {{word}}, emplacement {{element}}',
  },
  memberNeeded: 'Ajoutez l’un de ces membres après un point : {{members}}',
  negativeValue: 'Une valeur négative ici mettrait le processeur en défaut.',
  numberTooHigh: 'Numéro de fichier 0–999, élément 0–65535',
  status: {
    accessDenied: 'Accès refusé. Vérifiez la protection du fichier de données.',
    addressMissing: 'Cette adresse n’existe pas.',
    addressProtected: 'L’adresse est incorrecte ou protégée.',
    addressRefused:
      'L’automate a refusé l’adresse. Vérifiez que le fichier existe, qu’il a ce type et qu’il est assez long.',
    busy: 'Le processeur est occupé.',
    cannotExecute: 'L’automate ne peut pas exécuter cette commande.',
    downloading: 'Un chargement de programme est en cours.',
    pastEnd: 'L’adresse dépasse la fin du fichier, ou la requête est trop volumineuse.',
    processorFault: 'Le processeur est en défaut.',
    processorMissing: 'Le processeur derrière la passerelle est absent ou hors tension.',
    programMode: 'Le processeur est en mode Program.',
    protection: 'Les réglages de protection de l’automate bloquent cette commande.',
    unknown: 'L’automate a refusé la requête avec l’état PCCC {{code}}.',
    wrongFileType: 'Le fichier a un autre type de données.',
  },
  stringLengthInvalid: 'La longueur de la chaîne dépasse 82. Vérifiez la logique qui la remplit.',
  useLogix:
    'Cet appareil n’a pas de fichiers de données. Pour ControlLogix, CompactLogix ou Micro800, choisissez le protocole Logix.',
  wrongDataType: 'Cette adresse a le type de données {{dataType}}.',
  wrongReplySize:
    'L’automate a envoyé une quantité de données incorrecte. Vérifiez la longueur du fichier.',
};
