// Why a value is not Good, why a write was refused, and the state of a connection.
import type { Catalog } from '../en';

export const runtime: Catalog['runtime'] = {
  noNetwork: 'Pas de réseau',
  cancelled: 'Annulé.',
  notBrowsable: 'Cet appareil ne peut pas lister ses variables. Saisissez l’adresse.',
  value: {
    notRead: 'Pas encore lue.',
    notConnected: 'Non connecté à l’appareil.',
    stale: 'Cette valeur est ancienne. L’appareil répond lentement.',
    wrongType:
      'La valeur de l’appareil ne convient pas au type de données {{dataType}}. Vérifiez la variable.',
    notANumber:
      'La valeur de l’appareil n’est pas un nombre. Vérifiez le type de données et l’ordre des octets.',
    imprecise: 'La valeur est trop grande pour être affichée exactement.',
    noData: 'L’appareil n’a pas de valeur',
    missingFromSource:
      'Le dernier import ne contenait plus cette variable. Vérifiez-la sous Variables.',
    factorMissing:
      'La variable du facteur d’échelle n’existe plus. Choisissez-en une autre sous Avancé dans la variable.',
    factorNotGood: 'Le facteur d’échelle {{name}} n’a pas de valeur valide.',
    factorOutOfRange: 'Le facteur d’échelle {{name}} n’est pas un entier de -10 à 10.',
    simulatedQuality: 'Cette qualité a été définie dans la simulation.',
  },
  write: {
    noTag: 'Cette commande n’a pas de variable. Choisissez-en une dans l’éditeur.',
    readOnly: '{{name}} est en lecture seule. Autorisez l’écriture sous Variables.',
    readOnlyOnDevice: 'L’appareil n’autorise pas l’écriture dans {{name}}.',
    stopped: 'La vue n’est pas en cours d’exécution. Rien n’a été écrit.',
    expired: 'L’appareil est resté occupé 2 s. Rien n’a été écrit.',
    cancelled: 'L’appui a été annulé. Rien n’a été écrit.',
    tagChanged: 'La variable ou son échelle a changé. Rien n’a été écrit.',
    outOfRange: 'Saisissez une valeur de {{min}} à {{max}}.',
    belowMin: 'Saisissez {{min}} ou plus.',
    aboveMax: 'Saisissez {{max}} ou moins.',
    roundedOutOfRange: 'L’appareil recevrait {{value}}, qui est hors de la plage autorisée.',
    clamped: 'Le type de données {{dataType}} ne va pas au-delà de {{value}}. Rien n’a été écrit.',
    tooLarge: 'La valeur est trop grande pour être écrite exactement.',
    stateUnknown: 'L’état actuel est inconnu : il ne peut pas être basculé.',
    enableMissing:
      'La variable d’autorisation de cette commande n’existe plus. Choisissez-en une autre dans l’éditeur.',
    enableNotGood: 'Désactivé : {{name}} n’a pas de valeur valide.',
    enableOff: 'Désactivé tant que {{name}} est à 0.',
    dependsOnSimulation:
      '{{name}} est simulée et ne peut donc pas conditionner une écriture dans un appareil réel.',
    targetHeld: 'Un autre bouton maintient cette adresse.',
    releaseNotStored:
      'Ce téléphone n’a pas pu enregistrer l’appui : rien n’a été écrit. Libérez de l’espace.',
    releaseUnknown: 'Ce relâchement n’est plus en attente.',
    arrivedLate:
      'L’écriture non confirmée dans {{name}} vient d’atteindre l’appareil. Vérifiez la machine.',
    pressArrivedLate:
      'Un appui antérieur sur {{name}} a atteint l’appareil en retard et est en cours de relâchement. Vérifiez la machine.',
  },
};
