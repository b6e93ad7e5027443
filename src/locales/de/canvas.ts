import type { Catalog } from '../en';

export const canvas: Catalog['canvas'] = {
  zoomPercent: '{{percent}} %',
  zoomLabel: 'Zoom {{percent}} %. Einpassen',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
};
