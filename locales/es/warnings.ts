import type en from '@/locales/en/warnings';

export default {
  warnings: {
    inspection: { failed: '{{name}}: no pasó la última revisión', overdue: '{{name}}: plazo vencido' },
    card: {
      expired: 'La tarjeta de {{type}} de {{name}} venció el {{date}}',
      absent: '{{name}} no tiene tarjeta vigente de {{type}}',
    },
    ownCard: {
      expired: 'Tu tarjeta de {{type}} venció el {{date}}',
      absent: 'No tienes tarjeta vigente de {{type}}',
    },
    moreWarnings_one: '1 advertencia más',
    moreWarnings_other: '{{count}} advertencias más',
    send: { question: '¿Enviar de todos modos?', confirm: 'Sí, enviar' },
    accept: { question: '¿Aceptar de todos modos?', confirm: 'Sí, aceptar' },
    recordedHint: 'Si continúas, queda registrado.',
    atHandover: {
      failed: 'Última revisión no aprobada en ese momento: {{names}}',
      overdue: 'Plazo vencido en ese momento: {{names}}',
    },
    receivedWithoutCard: 'Sin tarjeta vigente en ese momento: {{types}}',
    expiredType: '{{type}} (venció el {{date}})',
    openTitle: 'Entregadas sin tarjeta',
    openSubtitle: 'Últimos 30 días',
    empty: 'Nada por revisar',
    emptyHint: 'Una herramienta aparece aquí hasta que regresa o la persona tiene una tarjeta vigente.',
  },
  categories: {
    requiredCardsHint:
      'Al entregar una de sus herramientas a alguien sin estas tarjetas, sale una advertencia.',
    mergeCardsHint: 'La categoría resultante exige las tarjetas de ambas.',
  },
  fieldNames: { requiredCardTypes: 'Tarjetas requeridas' },
} satisfies typeof en;
