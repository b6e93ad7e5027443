// Modbus TCP: addresses, exceptions and advice.
import type { Catalog } from '../en';

export const modbus: Catalog['modbus'] = {
  meaning: {
    coil: 'Bobine, adresse protocole {{address}}',
    di: 'Entrée TOR, adresse protocole {{address}}',
    ir: 'Registre d’entrée, adresse protocole {{address}}',
    hr: 'Registre de maintien, adresse protocole {{address}}',
    irBit: 'Bit {{bitIndex}} du registre d’entrée à l’adresse protocole {{address}}',
    hrBit: 'Bit {{bitIndex}} du registre de maintien à l’adresse protocole {{address}}',
  },
  address: {
    notation: 'Utilisez 5 ou 6 chiffres, comme 40001, ou un préfixe : coil:0, di:0, ir:0 ou hr:0.',
    table:
      'Commencez par 0 pour les bobines, 1 pour les entrées, 3 pour les registres d’entrée ou 4 pour les registres de maintien.',
    numberRange:
      'La numérotation commence à 1, comme dans 40001, et finit à 65536, comme dans 465536.',
    prefixRange: 'Après le préfixe, utilisez 0–65535.',
    bitRange: 'Un registre a les bits 0–15.',
    bitOfBit: 'Une bobine ou une entrée TOR est déjà un bit. Supprimez la partie après le point.',
    needsBool: 'Cette adresse est un bit. Choisissez Bool.',
    needsBit: 'Bool nécessite un bit du registre, comme 40005.3.',
    dataType: 'Les registres Modbus ont 16 bits. Choisissez Int16 ou UInt16.',
    stringLength: 'Saisissez une longueur de texte de 1–{{maxLength}} caractères.',
    pastEnd: 'Ce type de données dépasse le dernier registre.',
  },
  exception: {
    illegalFunction:
      'L’appareil ne prend pas en charge cette fonction. Essayez l’autre mode d’écriture ou type de registre.',
    illegalAddress:
      'Cette adresse n’existe pas dans l’appareil. Vérifiez le type de registre et essayez l’adresse précédente ou suivante.',
    illegalValue: 'L’appareil a refusé la valeur, ou trop de registres ont été demandés.',
    deviceFailure: 'L’appareil a échoué en exécutant la requête.',
    acknowledge: 'L’appareil a accepté la requête mais n’a pas terminé.',
    busy: 'L’appareil est occupé.',
    memoryFault: 'L’appareil signale un défaut de mémoire.',
    gatewayPath: 'La passerelle n’a pas de route vers cet ID d’unité.',
    gatewayTarget:
      'La passerelle répond, mais pas l’appareil situé derrière. Vérifiez l’ID d’unité, le câblage et la vitesse de transmission.',
    unknown: 'L’appareil a refusé la requête avec le code {{code}}. Consultez son manuel.',
  },
  factorChanged: 'Le facteur d’échelle a changé pendant la lecture de la valeur.',
  firstRequestTimeout:
    'L’appareil accepte la connexion mais ne répond pas. Vérifiez l’ID d’unité ou réglez un délai après connexion.',
  noBitWrite:
    'Cet appareil ne peut pas écrire un seul bit d’un registre. Utilisez une bobine ou écrivez le registre entier.',
  readOnlyTable: 'Les entrées TOR et les registres d’entrée ne peuvent pas être écrits.',
  textCharacters: 'Le texte contient un caractère que l’appareil ne peut pas stocker.',
  textTooLong: 'Le texte peut avoir au plus {{maxLength}} caractères.',
  unitZeroWarning:
    'Une passerelle série peut envoyer une écriture destinée à l’unité 0 à tous les appareils situés derrière elle.',
  valueTooLong:
    'Cette valeur nécessite plus de registres que le maximum par requête de la connexion. Augmentez ce maximum.',
  wrongLength:
    'L’appareil a répondu avec une quantité de données incorrecte. Vérifiez l’adresse et le type de données.',
};
