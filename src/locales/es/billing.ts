import type { Catalog } from '../en';

export const billing: Catalog['billing'] = {
  title: 'Tagdeck Pro',
  tiers: { Free: 'Free', Pro: 'Pro' },
  headline: 'Todos los controladores, sin límites',
  limits: {
    projects: 'Free admite {{projectCount}} proyectos. Pase a Pro o elimine uno.',
    panels: 'Free admite {{panelCount}} pantallas por proyecto. Pase a Pro para tener más.',
    protocol:
      'Las conexiones nuevas OPC UA, S7, Logix y PCCC requieren Pro. Puede probarlas gratis.',
    trendHistory:
      'Free muestra las últimas 1000 muestras de una ejecución. Pro guarda el histórico.',
  },
  features: {
    projects: 'Proyectos',
    panels: 'Pantallas por proyecto',
    freeProtocols: 'Modbus TCP y Simulado',
    proProtocols: 'OPC UA, S7, Logix y PCCC',
    trendHistory: 'Histórico de curvas y exportación',
    alarms: 'Alarmas, respaldo y uso compartido',
  },
  unlimited: 'Sin límite',
  included: 'Incluido',
  notIncluded: 'No incluido',
  periods: { month: 'Mensual', year: 'Anual', lifetime: 'Pago único' },
  terms:
    'La suscripción se renueva hasta que la cancele en su cuenta de la tienda. Si Pro termina, podrá seguir abriendo, editando y ejecutando todo lo que haya creado.',
  buy: {
    month: 'Pro por {{price}} al mes',
    year: 'Pro por {{price}} al año',
    lifetime: 'Obtener Pro por {{price}}',
  },
  restore: 'Restaurar compra',
  active: 'Pro está activo',
  activeUntil: 'Se renueva o termina el {{date}}. Gestiónelo en su cuenta de la tienda.',
  activeForever: 'No caduca. Gracias.',
  expired:
    'Pro terminó el {{date}}. Puede seguir abriendo, editando y ejecutando todo lo que ha creado.',
  results: {
    purchased: 'Pro está activo. Gracias.',
    pending: 'La tienda espera una aprobación o un pago. Pro se activará después.',
    cancelled: 'Compra cancelada. No se le ha cobrado nada.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene ninguna compra activa de Pro.',
  },
  errors: {
    offline: 'No se puede acceder a la tienda. Conéctese a Internet y vuelva a intentarlo.',
    unavailable: 'La tienda no está disponible en esta copia de Tagdeck.',
    failed:
      'La tienda no ha podido completar la operación. Revise su cuenta y vuelva a intentarlo.',
  },
};
