import type { Catalog } from '../en';

export const canvas: Catalog['canvas'] = {
  zoomPercent: '{{percent}} %',
  zoomLabel: 'Zoom {{percent}} %. Ajustar a la vista',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
};
