import type { Catalog } from '../en';

export const simulated: Catalog['simulated'] = {
  meaning: 'Simulierter Wert {{name}} in {{group}}',
  readOnly:
    'Die Simulation berechnet diesen Wert. Schreiben Sie stattdessen auf einen Knoten unter Memory.',
  unknownNode:
    'Der simulierte Server hat diesen Knoten nicht. Durchsuchen Sie ihn oder versuchen Sie ns=2;s=Signals.Sine',
  wrongType: 'Dieser Knoten enthält einen {{dataType}}. Ändern Sie den Datentyp der Variablen.',
};
