export const opcUa = {
  address: {
    invalid: 'Enter a NodeId, such as ns=2;s=Line1.Speed or ns=3;i=1001',
    meaning: 'Node {{identifier}} in namespace {{namespace}}',
  },
};
