export const canvas = {
  zoomPercent: '{{percent}} %',
  zoomLabel: 'Zoom {{percent}} %. Einpassen',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
};
