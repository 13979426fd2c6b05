import type en from '@/locales/en/prices';

export default {
  prices: {
    history: 'Precios por fecha',
    effectiveDate: 'Vigente desde',
    none: 'Sin precio',
    add: 'Nuevo precio',
    remove: 'Quitar este precio',
    showAll: 'Ver precios anteriores',
    firstHint: 'El primer precio también cubre los días anteriores.',
    changeHint:
      'Un precio nuevo no cambia los días anteriores. Al editar uno se corrigen todos los días que cubre.',
  },
  fieldNames: { dayRateCents: 'Tarifa diaria', unitCostCents: 'Costo unitario' },
  operations: { editPrices: 'Cambiar precio' },
  errors: { too_many_prices: 'Un registro guarda hasta {{maximum}} precios. Quita primero uno antiguo.' },
  validation: { duplicatePriceDate: 'Otro precio empieza en esta fecha.' },
} satisfies typeof en;
