import type { Catalog } from '../en';

export const canvas: Catalog['canvas'] = {
  zoomPercent: '{{percent}} %',
  zoomLabel: 'Zoom {{percent}} %. Ajuster à l’écran',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
};
