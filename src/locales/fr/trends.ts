import type { Catalog } from '../en';

export const trends: Catalog['trends'] = {
  title: 'Courbe',
  spans: {
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
  },
  range: '{{start}} – {{end}}',
  chart: 'Graphique, {{range}}',
  hint: 'Glissez pour déplacer, pincez pour zoomer, touchez pour lire.',
  live: 'Direct',
  goLive: 'En direct',
  earlier: 'Plus tôt',
  later: 'Plus tard',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  legend: {
    now: 'Maintenant',
    removeCursor: 'Retirer la règle',
    extremes: 'Min {{min}} · Max {{max}}',
    noValue: 'Sans valeur',
    hidden: 'Masquée',
  },
  empty: {
    title: 'Aucun échantillon sur cette période',
    showLatest: 'Voir le dernier enregistrement',
  },
  loadFailed: 'L’historique n’a pas pu être lu.',
  missing: {
    title: 'Rien à tracer',
    text: 'Cette courbe n’a pas de variable. Choisissez-en une dans l’éditeur.',
  },
  notices: {
    alarms_one: '{{count}} alarme doit être acquittée.',
    alarms_other: '{{count}} alarmes doivent être acquittées.',
    showPanel: 'Retour à la vue',
    free: 'Free affiche les 1 000 derniers échantillons de cette exécution.',
    lapsed:
      'Votre historique reste consultable et exportable. Enregistrer davantage nécessite Pro.',
    getPro: 'Garder l’historique avec Pro',
    example: 'Les exemples ne sont pas enregistrés. Voici les 1 000 derniers échantillons.',
    simulating:
      'Les valeurs simulées ne sont pas enregistrées, et l’historique de leurs variables est masqué.',
  },
  fault:
    'Enregistrement des courbes arrêté : le stockage du téléphone est plein ou inaccessible en écriture. La vue continue de fonctionner. Libérez de l’espace.',
  resume: 'Reprendre',
  export: {
    action: 'Exporter en CSV',
    title: 'Exporter cette période ?',
    text_one:
      '{{range}} : {{count, number}} échantillon. Un fichier en contient jusqu’à {{limit, number}}.',
    text_other:
      '{{range}} : {{count, number}} échantillons. Un fichier en contient jusqu’à {{limit, number}}.',
    confirm: 'Exporter',
    tooLarge:
      'Cette période compte plus de {{limit, number}} échantillons, le maximum pour un fichier. Zoomez ou masquez une variable.',
    empty: 'Cette période n’a aucun échantillon à exporter.',
    localTime: 'Heure locale',
    utcTime: 'UTC',
  },
  settings: {
    title: 'Historique des courbes',
    footnote:
      'Les variables d’une courbe sont enregistrées pendant l’exécution de leur projet. Les échantillons les plus anciens sont supprimés en premier.',
    freeFootnote:
      'L’enregistrement nécessite Pro. L’historique existant reste consultable et exportable.',
    retention: 'Conservation',
    retentionHelp: 'Seuls les jours enregistrés comptent',
    storage: 'Limite de stockage',
    usage: 'Environ {{size}} utilisés',
    megabytes: '{{value, number}} Mo',
    lowerTitle: 'Réduire cette limite ?',
    lowerText:
      'L’historique au-delà de la nouvelle limite est supprimé immédiatement. Cette action est irréversible.',
    lowerConfirm: 'Réduire la limite',
    deleteAll: 'Supprimer tout l’historique',
    deleteTitle: 'Supprimer tout l’historique des courbes ?',
    deleteText:
      'Les échantillons enregistrés de tous les projets sont supprimés. Cette action est irréversible.',
    deleted: 'Historique des courbes supprimé.',
  },
};
