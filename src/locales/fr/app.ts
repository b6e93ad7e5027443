// Text of the shared components and of the app as a whole.
import type { Catalog } from '../en';

export const app: Catalog['app'] = {
  name: 'Tagdeck',
  checkFields: 'Vérifiez les champs marqués en rouge.',
  choose: 'Choisir',
  color: { apply: 'Utiliser cette couleur', automatic: 'Automatique', custom: 'Autre couleur' },
  crashFailure: {
    title: 'Une erreur est survenue',
    text: 'Cet écran s’est arrêté, ainsi que toute vue en cours d’exécution. Vos projets sont conservés.',
  },
  justNow: 'à l’instant',
  loading: 'Chargement',
  nameLabel: 'Nom',
  saveFailed:
    'Vos modifications n’ont pas pu être enregistrées. Libérez de l’espace ; Tagdeck continue d’essayer.',
  startFailure: {
    title: 'Tagdeck n’a pas pu démarrer',
    text: 'Son stockage n’a pas pu être ouvert. Libérez de l’espace, ou mettez l’application à jour si une version plus récente était installée.',
  },
  unreadableImage: 'Cette image est illisible. Choisissez un fichier PNG ou JPEG.',
  tabs: { Projects: 'Projets', Examples: 'Exemples', Settings: 'Réglages' },
  unexpectedError:
    'L’opération a échoué et rien n’a été modifié. Vérifiez l’espace libre et réessayez.',
};
