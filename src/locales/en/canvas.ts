export const canvas = {
  zoomPercent: '{{percent}}%',
  zoomLabel: 'Zoom {{percent}}%. Fit to screen',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
