export default {
  recordPage: {
    unknownTitle: 'No se encontró el registro',
    unknownHint:
      'Tu empresa no tiene ningún registro en esta dirección. El enlace puede estar incompleto o ser de otra empresa.',
    tabs: { tools: 'Herramientas', overdue: 'Atrasadas', incoming: 'En camino', areas: 'Áreas' },
    noToolsHint: 'El historial muestra las herramientas que entraron y salieron.',
    toolValue: 'Valor',
    stockValue: 'Valor en existencia',
    destination: 'En camino a',
    custodians: { holder: 'La tiene', lastHolder: 'La tuvo por última vez', responsible: 'Responsable' },
    failedInspection: 'Inspección no aprobada',
    overdueService: 'Servicio vencido',
    pool: 'Lote',
    unitHint:
      'Esta herramienta se controla por cantidad, así que su registro representa a cualquiera de su lote. Muévela desde la página del lote.',
    addArea: 'Agregar área',
    printHoldings: 'Imprimir lista para firmar',
  },
  history: {
    moves: {
      in: 'Entró',
      out: 'Salió',
      within: 'Se movió',
      pending: 'Transferencia pendiente',
      rejected: 'Transferencia rechazada',
      cancelled: 'Transferencia cancelada',
    },
    location: 'Destino o lugar',
    empty: 'Aún no hay historial',
    noMovesHint: 'Aquí aparecen las transferencias, los ingresos, las pérdidas y los daños.',
    noStockMovesHint: 'Aquí aparecen las entradas, salidas, devoluciones, movimientos y correcciones.',
    offline: 'El historial de hace más de 30 días necesita conexión.',
    partial: 'Solo las entradas más recientes',
  },
  jobs: {
    add: 'Agregar obra',
    edit: 'Editar obra',
    empty: 'Aún no hay obras',
    emptyHint:
      'Agrega una obra para que las cuadrillas le envíen herramientas, tomen materiales y marquen tareas en sus planos.',
    plans: 'Planos',
    noPeople: 'No hay nadie en esta obra',
    noPeopleHint: 'Aquí aparece quien es responsable de la obra o tiene una herramienta o una tarea en ella.',
    noTasks: 'No hay tareas abiertas',
  },
};
