export const canvas = {
  zoomPercent: '{{percent}} %',
  zoomLabel: 'Zoom {{percent}} %. Ajuster à l’écran',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
};
