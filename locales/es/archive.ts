import type en from '@/locales/en/archive';

export default {
  archive: {
    toolMessage: 'La oficina archivó esta herramienta. Pide a la bodega que la restaure antes de usarla.',
  },
  operations: {
    removeRecords: 'Archivar o eliminar',
    restoreRecords: 'Restaurar',
    mergeTools: 'Combinar herramientas',
    separateTools: 'Deshacer combinación',
    applyPlaceType: 'Actualizar las herramientas de un lugar',
  },
  toolEvents: {
    archive: 'Archivada',
    restore: 'Restaurada',
    merge: 'Combinada con un duplicado',
    separate: 'Combinación deshecha',
  },
  notificationKinds: {
    job_closed: '{{actorName}} cerró {{name}}. Tus tareas y solicitudes abiertas de ahí quedaron archivadas.',
    tool_merged:
      '{{actorName}} combinó tu {{toolName}} ({{assetNo}}) con su duplicado. Ya no está en tu lista.',
  },
  errors: {
    record_was_used: 'Alguien usó este registro mientras tanto, así que no se eliminó. Puedes archivarlo.',
    tool_still_out: '{{toolName}} sigue fuera. Primero ingrésala en la bodega o dala de baja.',
    tool_not_in_service: '{{toolName}} está perdida, dañada o en reparación. Primero dala de baja.',
    tool_still_on_rent: '{{toolName}} sigue en renta. Primero devuélvela al proveedor.',
    tool_being_transferred:
      '{{toolName}} está en tránsito. Primero hay que aceptar o cancelar su transferencia.',
    stock_remains: '{{name}} aún tiene {{amount}} en existencia. Primero muévela o cuéntala como cero.',
    item_on_order: '{{name}} tiene un pedido abierto. Primero recíbelo o descártalo.',
    place_has_tools_one: '{{name}} aún tiene {{count}} herramienta.',
    place_has_tools_other: '{{name}} aún tiene {{count}} herramientas.',
    place_has_stock_one: '{{name}} aún tiene material en {{count}} caja.',
    place_has_stock_other: '{{name}} aún tiene material en {{count}} cajas.',
    place_has_incoming_tools_one:
      '{{count}} herramienta va en camino a {{name}}. Primero hay que aceptar o cancelar su transferencia.',
    place_has_incoming_tools_other:
      '{{count}} herramientas van en camino a {{name}}. Primero hay que aceptar o cancelar sus transferencias.',
    job_has_plans: '{{name}} tiene planos o solicitudes abiertas, así que debe seguir siendo una obra.',
    last_project: '{{name}} es el único proyecto de su obra. Cierra la obra.',
    merge_repair_open:
      'Las dos herramientas tienen una reparación abierta. Primero registra el resultado de una.',
    merge_rental_returned: '{{toolName}} es una renta que ya se devolvió al proveedor.',
    merge_too_large: '{{assetNo}} tiene más de {{maximum}} entradas de historial. Conserva ese registro.',
    merged_again: 'La herramienta con la que se combinó se combinó después con otra. Deshaz eso primero.',
  },
} satisfies typeof en;
