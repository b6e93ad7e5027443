import type { Catalog } from '../en';

export const projects: Catalog['projects'] = {
  copyName: '{{name}} copie',
  copyToMine: 'Copier dans mes projets',
  copyNamedToMine: 'Copier {{name}} dans mes projets',
  copied: 'Copié dans vos projets',
  defaultName: 'Mon projet',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteText:
    'Ses vues, connexions, variables et son historique sont supprimés de cet appareil. Cette action est irréversible.',
  edited: 'Modifié {{time}}',
  empty: {
    title: 'Aucun projet',
    text: 'Créez une vue pour votre automate, ou essayez-en une qui tourne déjà sur des données simulées.',
  },
  examplesIntro:
    'Ils tournent sur des données simulées, sans appareil ni réseau. Copiez-en un pour voir comment il est construit.',
  loadFailure: {
    title: 'Impossible de charger vos projets',
    partialTitle: 'Impossible de charger certains projets',
    text: 'Le stockage de cet appareil n’a pas pu être lu. Rien n’a été modifié. Réessayez. Si l’erreur persiste, libérez de l’espace et redémarrez l’appareil.',
    blocked: 'Tous les projets ne sont pas chargés. Réessayez d’abord dans Projets.',
  },
  new: 'Nouveau projet',
  newerVersion:
    'Ce projet vient d’une version plus récente de Tagdeck. Mettez l’application à jour pour l’ouvrir.',
  noMatch: { title: 'Aucun résultat', text: 'Rien ne correspond ici à « {{query}} ».' },
  open: 'Ouvrir {{name}}',
  openExamples: 'Ouvrir les exemples',
  rename: 'Renommer le projet',
  runNamed: 'Lancer {{name}}',
  search: 'Rechercher un projet',
  sections: { panels: 'Vues', connections: 'Connexions', tags: 'Variables', alarms: 'Alarmes' },
  unnamed: 'Projet sans nom',
  unreadable: 'Ce projet est endommagé et ne peut pas être ouvert.',
  unsavedEdits: 'Ce projet a des modifications pas encore enregistrées. Réessayez dans un instant.',
};
