import type { Catalog } from '../en';

export const simulated: Catalog['simulated'] = {
  meaning: 'Valeur simulée {{name}} dans {{group}}',
  readOnly: 'La simulation calcule cette valeur. Écrivez plutôt dans un nœud sous Memory.',
  unknownNode: 'Le serveur simulé n’a pas ce nœud. Explorez-le ou essayez ns=2;s=Signals.Sine',
  wrongType: 'Ce nœud contient un {{dataType}}. Changez le type de données de la variable.',
};
