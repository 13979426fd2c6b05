import type en from '@/locales/en/prices';

export default {
  prices: {
    history: 'Precios por fecha',
    effectiveDate: 'Vigente desde',
    none: 'Sin precio',
    add: 'Nuevo precio',
    remove: 'Quitar este precio',
    showAll: 'Ver precios anteriores',
    categoryHint: 'Se carga a la obra por cada una de estas herramientas que no tenga tarifa propia.',
    toolHint: 'Se carga a las obras en lugar de la tarifa de la categoría.',
    poolHint: 'Se carga a las obras por cada unidad de este lote, en lugar de la tarifa de la categoría.',
    firstHint: 'El primer precio también cubre los días anteriores.',
    changeHint:
      'Un precio nuevo no cambia los días anteriores. Al editar uno se corrigen todos los días que cubre.',
    weekends: {
      free: 'Los fines de semana no se cargan.',
      charged: 'Los fines de semana se cargan.',
      chargedFrom: 'Los fines de semana se cargan desde el {{startDate}}.',
      chargedThrough: 'Los fines de semana se cargan hasta el {{endDate}}.',
      chargedBetween: 'Los fines de semana se cargan del {{startDate}} al {{endDate}}.',
      startTitle: 'Cargar los fines de semana',
      stopTitle: 'Dejar de cargar los fines de semana',
      changeDate: 'Cambiar fecha',
      backdated: 'Esto cambia los costos por obra desde el {{date}}, incluso los que ya facturaste.',
    },
  },
  fieldNames: {
    weekendToggleDates: 'Cargar herramientas a las obras en fin de semana',
    dayRateCents: 'Tarifa diaria',
    unitCostCents: 'Costo unitario',
  },
  operations: { editPrices: 'Cambiar precio' },
  errors: { too_many_prices: 'Un registro guarda hasta {{maximum}} precios. Quita primero uno antiguo.' },
  validation: { duplicatePriceDate: 'Otro precio empieza en esta fecha.' },
} satisfies typeof en;
