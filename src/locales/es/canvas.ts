export const canvas = {
  zoomPercent: '{{percent}} %',
  zoomLabel: 'Zoom {{percent}} %. Ajustar a la vista',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
};
