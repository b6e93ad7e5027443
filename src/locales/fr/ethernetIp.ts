// EtherNet/IP session faults and CIP statuses, for Logix and PCCC.
import type { Catalog } from '../en';

export const ethernetIp: Catalog['ethernetIp'] = {
  accessDenied: 'Accès refusé. Vérifiez « External Access » de la variable.',
  connectionClosed: 'L’automate a fermé la connexion.',
  connectionInUse: 'Connexion déjà utilisée. Attendez une minute et réessayez.',
  connectionSizeRefused: 'Taille de connexion refusée. Vérifiez les modules du chemin.',
  indexPastEnd: 'L’indice dépasse la fin du tableau.',
  noController: 'Aucun automate ne répond à cet endroit. Vérifiez l’emplacement ou le chemin.',
  noFreeConnections:
    'L’automate n’a plus de connexion libre. Déconnectez une autre IHM ou un autre outil.',
  replyTooLarge: 'La réponse est trop volumineuse.',
  sessionRefused:
    'L’appareil a refusé la session EtherNet/IP (code {{code}}). Il a peut-être trop de clients.',
  tagNotFound:
    'Variable introuvable. Vérifiez l’orthographe, le nom du programme, l’indice et « External Access ».',
  textNotLatin1: 'Le texte contient un caractère que l’automate ne peut pas stocker.',
  textTooLong: 'Le texte est trop long. Cette chaîne contient jusqu’à {{maxLength}} caractères.',
  typeMismatch: 'La valeur ne correspond pas au type de données de la variable.',
  unknownStatus: 'L’automate a refusé la requête avec l’état CIP {{code}}.',
  unsupportedRequest:
    'L’appareil ne prend pas en charge cette requête. Vérifiez le protocole et l’emplacement.',
  valueRefused: 'L’automate a refusé une valeur de la requête.',
  writeBlocked: 'Le commutateur à clé ou l’état de sécurité bloque cette écriture.',
};
