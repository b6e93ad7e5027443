import type { Catalog } from '../en';

export const billing: Catalog['billing'] = {
  title: 'Tagdeck Pro',
  tiers: { Free: 'Free', Pro: 'Pro' },
  headline: 'Tous les automates, sans limites',
  limits: {
    projects: 'Free permet {{projectCount}} projets. Passez à Pro ou supprimez-en un.',
    panels: 'Free permet {{panelCount}} vues par projet. Passez à Pro pour en avoir plus.',
    protocol:
      'Les nouvelles connexions OPC UA, S7, Logix et PCCC nécessitent Pro. Vous pouvez les tester gratuitement.',
    trendHistory:
      'Free affiche les 1 000 derniers échantillons d’une exécution. Pro conserve l’historique.',
  },
  features: {
    projects: 'Projets',
    panels: 'Vues par projet',
    freeProtocols: 'Modbus TCP et Simulé',
    proProtocols: 'OPC UA, S7, Logix et PCCC',
    trendHistory: 'Historique des courbes et export',
    alarms: 'Alarmes, sauvegarde et partage',
  },
  unlimited: 'Illimité',
  included: 'Inclus',
  notIncluded: 'Non inclus',
  periods: { month: 'Mensuel', year: 'Annuel', lifetime: 'Achat unique' },
  terms:
    'Un abonnement se renouvelle jusqu’à sa résiliation dans votre compte de la boutique. Si Pro prend fin, vous pouvez toujours ouvrir, modifier et lancer tout ce que vous avez créé.',
  buy: {
    month: 'Pro pour {{price}} par mois',
    year: 'Pro pour {{price}} par an',
    lifetime: 'Obtenir Pro pour {{price}}',
  },
  restore: 'Restaurer l’achat',
  active: 'Pro est actif',
  activeUntil:
    'Il se renouvelle ou prend fin le {{date}}. Gérez-le dans votre compte de la boutique.',
  activeForever: 'Il n’expire pas. Merci.',
  expired:
    'Pro a pris fin le {{date}}. Vous pouvez toujours ouvrir, modifier et lancer tout ce que vous avez créé.',
  results: {
    purchased: 'Pro est actif. Merci.',
    pending: 'La boutique attend une autorisation ou un paiement. Pro s’activera ensuite.',
    cancelled: 'Achat annulé. Vous n’avez pas été débité.',
    nothingToRestore: 'Ce compte de la boutique n’a aucun achat Pro actif.',
  },
  errors: {
    offline: 'La boutique est injoignable. Connectez-vous à Internet et réessayez.',
    unavailable: 'La boutique n’est pas disponible dans cette copie de Tagdeck.',
    failed: 'La boutique n’a pas pu terminer l’opération. Vérifiez votre compte et réessayez.',
  },
};
