import type { Catalog } from '../en';

export const simulated: Catalog['simulated'] = {
  meaning: 'Valor simulado {{name}} en {{group}}',
  readOnly: 'La simulación calcula este valor. Escriba en un nodo de Memory.',
  unknownNode: 'El servidor simulado no tiene ese nodo. Explórelo o pruebe ns=2;s=Signals.Sine',
  wrongType: 'Este nodo contiene un {{dataType}}. Cambie el tipo de datos de la variable.',
};
