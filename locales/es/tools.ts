import type en from '@/locales/en/tools';

export default {
  tools: { selected: 'Elegida', searchPlaceholder: 'Nombre, número, persona o lugar' },
  errors: {
    tool_has_barcode: 'Es un código del fabricante, y {{toolName}} ya tiene otro.',
    too_many_labels: 'Una herramienta puede tener hasta {{maximum}} etiquetas extra. Quita una primero.',
    kit_full: 'Un kit puede tener hasta {{maximum}} herramientas.',
    asset_number_taken: 'El número de activo {{assetNo}} ya es de {{toolName}}.',
    code_taken: 'Esa etiqueta ya es de {{name}}.',
    tool_not_missing: 'Esta herramienta no está perdida.',
    tool_not_damaged: 'Esta herramienta no está marcada como dañada.',
    tool_not_retired: 'Esta herramienta no está dada de baja.',
  },
  operations: {
    registerTool: 'Registrar herramienta',
    reportDamaged: 'Reportar daño',
    reportMissing: 'Reportar perdida',
    reportFound: 'Reportar encontrada',
    updateTool: 'Editar herramienta',
    linkToolLabel: 'Vincular etiqueta',
    unlinkToolLabel: 'Quitar etiqueta',
    markRepaired: 'Marcar reparada',
    retireTool: 'Dar de baja',
    reinstateTool: 'Reactivar',
    createKit: 'Crear kit',
    updateKit: 'Editar kit',
    deleteKit: 'Eliminar kit',
  },
  reasons: {
    does_not_start: 'No enciende',
    broken_part: 'Pieza rota',
    cord_or_battery: 'Cable o batería',
    unsafe: 'Es peligroso usarla',
  },
  notificationKinds: {
    tool_damaged: '{{actorName}} reportó un daño en {{toolName}}',
    tool_missing_one: '{{actorName}} reportó la pérdida de {{toolName}}',
    tool_missing_other: '{{actorName}} reportó {{count}} herramientas perdidas',
    tool_found_one: '{{actorName}} encontró {{toolName}} en {{placeName}}',
    tool_found_other: '{{actorName}} encontró {{count}} herramientas en {{placeName}}',
    tool_retired: '{{actorName}} dio de baja {{toolName}}',
  },
} satisfies typeof en;
