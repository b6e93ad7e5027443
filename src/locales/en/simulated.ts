export const simulated = {
  meaning: 'Simulated value {{name}} in {{group}}',
  readOnly: 'The simulation computes this value. Write to a node under Memory instead.',
  unknownNode: 'The simulated server has no such node. Browse it, or try ns=2;s=Signals.Sine',
  wrongType: 'This node holds a {{dataType}}. Change the data type of the tag.',
};
