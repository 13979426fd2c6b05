import type en from '@/locales/en/tools';

export default {
  errors: {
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
