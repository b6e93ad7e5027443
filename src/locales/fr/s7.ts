// S7: addresses, CPU presets, errors and advice.
import type { Catalog } from '../en';

export const s7: Catalog['s7'] = {
  meaning: {
    DB: 'Bloc de données {{dbNumber}}, octet {{start}}',
    DBBit: 'Bloc de données {{dbNumber}}, octet {{start}}, bit {{bitIndex}}',
    I: 'Entrées, octet {{start}}',
    IBit: 'Entrées, octet {{start}}, bit {{bitIndex}}',
    M: 'Mémentos, octet {{start}}',
    MBit: 'Mémentos, octet {{start}}, bit {{bitIndex}}',
    Q: 'Sorties, octet {{start}}',
    QBit: 'Sorties, octet {{start}}, bit {{bitIndex}}',
  },
  address: {
    notation: 'Utilisez une adresse comme DB1.DBW4, DB1.DBX2.3, MW10, I0.1 ou Q4.0.',
    bitRange: 'Un octet a les bits 0–7.',
    dbNumber: 'Numéro de bloc de données 1–65535.',
    pastEnd: 'Le décalage d’octet est trop grand.',
    width:
      '{{dataType}} ne convient pas à cette adresse. Utilisez X pour Bool, W pour 16 bits, D pour 32 bits et B pour le reste.',
  },
  cpu: {
    s71200: 'S7-1200 / 1500',
    s7300: 'S7-300',
    s7400: 'S7-400',
    logo: 'LOGO!',
    s7200: 'S7-200',
  },
  error: {
    accessDenied: 'L’accès à ces données n’est pas autorisé.',
    dataType: 'L’automate n’accepte pas ce type de données ou cette taille.',
    hardwareFault: 'L’automate signale un défaut matériel.',
    noDataBlock: 'Ce bloc de données n’existe pas dans l’automate.',
    outOfRange:
      'L’adresse est hors plage. Vérifiez le décalage et désactivez « Accès au bloc optimisé ».',
    putGet:
      'L’automate refuse l’accès. Activez « Autoriser l’accès via communication PUT/GET » et chargez la configuration matérielle.',
    tooLarge: 'La requête était trop volumineuse pour cet automate.',
    unknown:
      'L’automate a refusé la requête avec le code {{code}}. Consultez le tampon de diagnostic de la CPU.',
  },
  checkRackAndSlot:
    'Vérifiez le châssis et l’emplacement : ce sont ceux de la CPU, pas de son module de communication. L’automate n’a peut-être plus de connexion libre.',
  checkTsaps:
    'Comparez les deux TSAP à la liaison du projet automate. L’automate n’a peut-être plus de connexion libre.',
  notAString: 'Il n’y a pas de STRING à cette adresse. Vérifiez le décalage.',
  textChanged: 'Le texte a changé pendant sa lecture.',
  textCharacters: 'Le texte contient un caractère que l’automate ne peut pas stocker.',
  textTooLong: 'Le texte peut avoir au plus {{maxLength}} caractères.',
};
