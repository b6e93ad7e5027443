import type { Catalog } from '../en';

export const panels: Catalog['panels'] = {
  add: 'Ajouter une vue',
  background: 'Arrière-plan',
  color: 'Couleur',
  count_one: '{{count}} vue',
  count_other: '{{count}} vues',
  defaultName: 'Vue',
  deleteEmptyText:
    'Elle ne contient aucun objet. Les boutons qui mènent à cette vue perdent leur cible.',
  deleteText_one:
    '{{count}} objet est supprimé, et les boutons qui mènent à cette vue perdent leur cible.',
  deleteText_other:
    'Ses {{count}} objets sont supprimés, et les boutons qui mènent à cette vue perdent leur cible.',
  design: 'Ouvrir {{name}} dans l’éditeur',
  edit: 'Nom, taille et arrière-plan',
  empty: { title: 'Aucune vue', text: 'Une vue est un écran de jauges, de valeurs et de boutons.' },
  firstName: 'Synoptique',
  getStarted: {
    title: 'Obtenir une valeur en direct',
    text: 'Une vue affiche des variables, qui viennent d’une connexion. Commencez avec des variables simulées ou avec votre appareil.',
  },
  height: 'Hauteur',
  makeStart: 'Définir comme vue initiale',
  moveEarlier: 'Avancer',
  moveLater: 'Reculer',
  noWidgets: 'Aucun objet',
  rotate: 'Pivoter',
  shrinkNote: 'Les objets hors de la nouvelle taille sont ramenés dans la vue.',
  start: 'Initiale',
  thisScreen: 'Adapter à cet écran',
  width: 'Largeur',
};
