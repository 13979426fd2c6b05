import type en from '@/locales/en/toolSelection';

export default {
  toolSelection: {
    select: 'Seleccionar',
    selectAll: 'Marcar todas',
    clear: 'Desmarcar',
    stop: 'Dejar de seleccionar',
    selectedCount_one: '{{count}} seleccionada',
    selectedCount_other: '{{count}} seleccionadas',
    tooMany: 'Puedes seleccionar hasta {{maximum, number}} herramientas a la vez. Primero busca o filtra.',
    questions: {
      transfer_one: '¿Transferir {{count}} herramienta?',
      transfer_other: '¿Transferir {{count}} herramientas?',
      return_one: '¿Devolver {{count}} herramienta?',
      return_other: '¿Devolver {{count}} herramientas?',
      checkIn_one: '¿Ingresar {{count}} herramienta?',
      checkIn_other: '¿Ingresar {{count}} herramientas?',
    },
    continue: 'Continuar',
    takesFrom: 'Esto incluye herramientas a cargo de {{names}}.',
    cancelsTransfers_one: 'Se cancelará la transferencia pendiente de {{count}} herramienta.',
    cancelsTransfers_other: 'Se cancelarán las transferencias pendientes de {{count}} herramientas.',
    skipped_one: '{{count}} herramienta no puede ir',
    skipped_other: '{{count}} herramientas no pueden ir',
    noneReady: 'No se puede mover ninguna',
  },
} satisfies typeof en;
