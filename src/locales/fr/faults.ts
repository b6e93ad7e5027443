// Faults that every protocol shares.
import type { Catalog } from '../en';

export const faults: Catalog['faults'] = {
  closed:
    'L’appareil a fermé la connexion. Il n’accepte peut-être que quelques connexions à la fois.',
  hostNotFound: 'Le nom d’hôte est introuvable. Vérifiez son orthographe ou utilisez l’adresse IP.',
  notConfirmed: 'Non confirmé. Vérifiez la machine.',
  notConnected: 'Non connecté. Rien n’a été écrit.',
  protocol: 'L’appareil a envoyé une réponse incohérente. Vérifiez le protocole et le port.',
  refused: 'L’appareil a refusé la connexion. Vérifiez le port et que son serveur est activé.',
  timeout:
    'Pas de réponse après {{seconds}} s. Vérifiez que l’appareil est sous tension et que ce téléphone est sur le même réseau.',
  unreachable: 'L’appareil est injoignable. Vérifiez son adresse et le réseau de ce téléphone.',
  valueDoesNotFit: 'La valeur ne tient pas dans le type de données {{dataType}}.',
};
