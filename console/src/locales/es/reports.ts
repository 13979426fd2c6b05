import type en from '@/console/src/locales/en/reports';

export default {
  reports: {
    holders: {
      title: 'Quién tiene qué',
      description: 'Cada herramienta que está con alguien, en una camioneta o en una obra.',
      emptyHint: 'Las herramientas aparecen aquí cuando salen de la bodega.',
    },
    problems: {
      title: 'Perdidas y dañadas',
      description: 'Con la última persona que tuvo cada herramienta.',
      emptyHint: 'No hay herramientas reportadas como perdidas o dañadas.',
    },
    transfers: {
      title: 'Transferencias en espera',
      description: 'Herramientas enviadas hace más de un día que nadie ha aceptado.',
      emptyHint: 'Ninguna transferencia lleva más de un día esperando.',
    },
    recovery: {
      title: 'Herramientas por recuperar',
      description: 'Siguen con personas que ya se fueron. Dales entrada con la app.',
      emptyHint: 'Nadie que se haya ido tiene herramientas.',
    },
    history: {
      title: 'Historial de herramienta',
      description: 'Todo lo que ha pasado con una herramienta.',
      emptyHint: 'Los movimientos aparecen aquí cuando se sincronizan.',
    },
    counts: {
      title: 'Conteos',
      description: 'Conteos de herramientas y materiales, con lo que no cuadró.',
      emptyHint: 'No se contó nada en este periodo. Los conteos se hacen en la app.',
    },
    usage: {
      title: 'Materiales por proyecto',
      description: 'Cuánto se tomó de cada artículo para cada proyecto.',
      emptyHint: 'No se tomaron materiales en este periodo.',
    },
    certifications: {
      title: 'Certificaciones',
      description: 'Las tarjetas actuales de todos y cuándo vencen.',
      emptyHint: 'El personal envía sus tarjetas desde la app.',
    },
    cardWarnings: {
      title: 'Entregadas sin tarjeta',
      description: 'Herramientas que recibió alguien sin una tarjeta que exige su categoría.',
      emptyHint: 'Elige en Categorías las tarjetas que exige cada una.',
      tool: 'Herramienta',
      missingCards: 'Tarjetas faltantes',
      sender: 'Enviada por',
      confirmedBy: 'Confirmada por',
      reversed: 'Rechazada o cancelada',
    },
    archive: {
      title: 'Exportar todo',
      description:
        'Todos los registros que puedes ver, con su historial completo, en CSV y JSON. No incluye las fotos.',
      download: 'Descargar ZIP',
    },
    empty: 'Nada que reportar',
    offline: 'Esto necesita conexión con el servidor. Revisa la tuya y vuelve a intentarlo.',
    chooseTool: 'Elige una herramienta',
    chooseToolHint: 'Escribe arriba su nombre o su número de activo.',
    period: 'Periodo',
    periods: { month: '30 días', quarter: '90 días', year: '1 año', all: 'Todo' },
    expiring: 'Vencidas o por vencer',
    project: 'Proyecto',
    issuedOn: 'Emitida',
    expiresOn: 'Vence',
    person: 'Persona',
    lastHolder: 'Último en tenerla',
    since: 'Desde',
    when: 'Cuándo',
    event: 'Movimiento',
    by: 'Por',
    from: 'De',
    to: 'Para',
    matching: 'Cuadran',
    shortages: 'Faltantes',
    surpluses: 'Sobrantes',
  },
} satisfies typeof en;
