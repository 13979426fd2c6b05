import type en from '@/console/src/locales/en/reports';

import dashboard from './dashboard';
import valueReports from './valueReports';

export default {
  ...dashboard,
  reports: {
    ...valueReports,
    groups: { money: 'Costo y valor', custody: 'Dónde está cada cosa', cards: 'Tarjetas' },
    jobCost: {
      title: 'Costo por obra',
      description: 'Los días de herramienta a su tarifa diaria, más los materiales usados.',
      emptyHint: 'No se cargaron herramientas ni materiales en este periodo.',
      job: 'Obra',
      allJobs: 'Todas las obras',
      toolDays: 'Días de uso',
      number: 'Activo o SKU',
      days_one: 'día',
      days_other: 'días',
      rate: 'Precio',
      cost: 'Costo',
      unpriced_one:
        '{{count}} herramienta o artículo no tiene precio y no suma al total. Pon una tarifa diaria en Categorías o Herramientas, o un costo unitario en Materiales.',
      unpriced_other:
        '{{count}} herramientas o artículos no tienen precio y no suman al total. Pon tarifas diarias en Categorías o Herramientas, y costos unitarios en Materiales.',
      rules:
        'Cada día se carga a la última obra donde se esperaba la herramienta ese día. Los días en que estuvo perdida o dañada no se cargan.',
    },
    holders: {
      title: 'Quién tiene qué',
      description: 'Cada herramienta que está con alguien, en una camioneta o en una obra.',
      emptyHint: 'Las herramientas aparecen aquí cuando salen de la bodega.',
    },
    problems: {
      title: 'Herramientas perdidas o dañadas',
      description: 'Con la última persona que tuvo cada herramienta.',
      emptyHint: 'No hay herramientas reportadas como perdidas o dañadas.',
    },
    transfers: {
      title: 'Transferencias en espera',
      description: 'Herramientas enviadas hace más de un día que nadie ha aceptado.',
      emptyHint: 'Ninguna transferencia lleva más de un día esperando.',
      transferCount_one: '{{count}} transferencia',
      transferCount_other: '{{count, number}} transferencias',
    },
    recovery: {
      title: 'Herramientas por recuperar',
      description: 'Siguen con personas que ya se fueron. Abre a la persona para mover todo.',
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
      description: 'Cuánto se tomó de cada artículo para cada proyecto, menos lo devuelto.',
      emptyHint: 'No se tomaron materiales en este periodo.',
    },
    certifications: {
      title: 'Tarjetas de certificación',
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
        'Todos los registros que puedes ver, con su historial completo, para Excel y en CSV y JSON. No incluye las fotos.',
      download: 'Descargar ZIP',
    },
    empty: 'Nada que reportar',
    offline: 'Esto necesita conexión con el servidor. Revisa la tuya y vuelve a intentarlo.',
    chooseTool: 'Elige una herramienta',
    chooseToolHint: 'Escribe arriba su nombre o su número de activo.',
    period: 'Periodo',
    periods: {
      thisMonth: 'Este mes',
      lastMonth: 'El mes pasado',
      last30Days: 'Últimos 30 días',
      last90Days: 'Últimos 90 días',
      thisYear: 'Este año',
      lastYear: 'El año pasado',
      all: 'Todas las fechas',
      custom: 'Fechas elegidas',
    },
    startDate: 'Primer día',
    endDate: 'Último día',
    invertedRange: 'Antes del primer día',
    range: 'Del {{startDate}} al {{endDate}}',
    openRange: 'Hasta el {{endDate}}',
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
