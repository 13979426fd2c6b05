import type en from '@/locales/en/pools';

export default {
  pools: {
    title: 'Por cantidad',
    unitCount: '{{quantity}} × {{name}}',
    availability: '{{availableCount}} de {{total}} disponibles',
    locations: 'Dónde están',
    empty: 'Este lote no tiene herramientas',
    emptyHint: 'Se dieron de baja o se sacaron del lote.',
    dissolved: 'Ya no se lleva por cantidad',
    dissolvedHint: 'Escanea la etiqueta de cada herramienta.',
    recentHistory: 'Últimos 30 días',
    howMany: '¿Cuántas?',
    howManyHere: '¿Cuántas hay aquí?',
    enterCount: 'Toca para anotar cuántas',
    expected: 'Cantidad esperada: {{quantity}}',
    maximum: 'Hasta {{maximum}}',
    outOfRange: 'Escribe un número entero de {{minimum}} a {{maximum}}.',
    decrease: 'Una menos',
    increase: 'Una más',
    chooseSource: '¿De dónde vienen?',
    otherSource: 'De otro lugar',
    confirm: {
      add: 'Agregar {{quantity}}',
      check: 'Marcar {{quantity}}',
      count: 'Contar {{quantity}}',
      accept: 'Aceptar {{quantity}}',
      reject: 'Rechazar {{quantity}}',
      cancel: 'Cancelar {{quantity}}',
      undo: 'Deshacer {{quantity}}',
      continue: 'Continuar con {{quantity}}',
    },
    form: {
      name: 'Nombre del lote',
      explanation:
        'Estas herramientas comparten una etiqueta de estante, y al escanearla se pregunta cuántas. Sus propias etiquetas siguen sirviendo, pero ya no las distinguen.',
      pick: 'Agregar herramientas',
      addNamesakes: 'Agregar {{quantity}} más con este nombre',
      save: 'Guardar lote',
      saved: 'Lote guardado',
      dissolveMessage:
        'Cada herramienta vuelve a tener su ficha. Las cantidades no cambian, pero una herramienta que se movió puede aparecer en el lugar de otra. Ingrésalas por etiqueta para corregirlo.',
      dissolveSaved: 'Las herramientas se llevan otra vez una por una',
    },
  },
  demo: { labelTypes: { pool: 'Lote' } },
  errors: {
    pool_shortfall:
      'Solo quedaban {{pickedCount}} de {{quantity}} × {{toolName}}, así que el resto no se aplicó.',
    pool_full: 'Un lote puede tener hasta {{maximum}} herramientas.',
    pool_dissolved: 'Estas herramientas ya no se llevan por cantidad. Escanea cada una.',
    too_many_pool_units:
      'Un cambio puede incluir lotes con hasta {{maximum, number}} herramientas en total. Usa menos lotes o un área más pequeña.',
    tool_in_kit: '{{toolName}} está en un kit. Primero sácala del kit.',
    tool_in_pool: '{{toolName}} está en un lote. Primero sácala del lote.',
  },
  operations: {
    createPool: 'Llevar por cantidad',
    updatePool: 'Editar lote',
    dissolvePool: 'Llevar una por una',
  },
  notificationKinds: {
    pool_shortfall:
      '{{actorName}} anotó {{quantity}} × {{toolName}}, pero solo quedaban {{pickedCount}} para mover',
  },
} satisfies typeof en;
