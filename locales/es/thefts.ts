import type en from '@/locales/en/thefts';

export default {
  operations: {
    reportTheft: 'Reportar un robo',
    updateTheftReport: 'Editar reporte de robo',
    withdrawTheftLines: 'Quitar del reporte de robo',
  },
  fieldNames: {
    caseNumber: 'Número de caso',
    theftDate: 'Fecha del robo',
  },
  reasons: {
    stolen: 'Robada',
    theft_withdrawn: 'Se reportó robada por error',
  },
  validation: {
    futureTheftDate: 'Elige hoy o una fecha anterior.',
  },
  notificationKinds: {
    theft_reported: '{{actorName}} reportó un robo de herramientas en {{placeName}}',
    theft_withdrawn_one: '{{actorName}} corrigió un reporte de robo: sigues a cargo de {{toolName}}',
    theft_withdrawn_other:
      '{{actorName}} corrigió un reporte de robo: sigues a cargo de {{count}} de sus herramientas',
  },
} satisfies typeof en;
