import type en from '@/locales/en/toolRequests';

export default {
  toolRequests: {
    requestedBy: '{{name}} pide esta herramienta',
    askedPerson: 'Tu solicitud espera la respuesta de {{name}}',
    askedStaff: 'Tu solicitud espera la respuesta de un capataz o de la bodega',
    send: 'Enviar',
    decline: 'Rechazar',
    withdraw: 'Retirar solicitud',
    declined: 'Solicitud rechazada',
    withdrawn: 'Solicitud retirada',
  },
  errors: {
    recently_declined: 'Rechazaron tu solicitud. Puedes volver a pedirla una hora después de la última vez.',
    too_many_tool_requests: 'Tienes {{maximum}} solicitudes en espera. Primero retira una en tu Bandeja.',
    too_many_requesters: 'Ya hay {{maximum}} personas esperando esta herramienta.',
    tool_request_ended: 'La solicitud de {{toolName}} ya se respondió o se retiró.',
  },
  operations: {
    declineToolRequest: 'Rechazar la solicitud de una herramienta',
    withdrawToolRequest: 'Retirar la solicitud de una herramienta',
  },
  notificationKinds: {
    tool_request_declined: '{{actorName}} rechazó tu solicitud de {{toolName}}',
    tool_request_moved: 'Tu solicitud terminó: {{toolName}} pasó a {{locationName}}',
    tool_request_unavailable: 'Tu solicitud terminó: {{toolName}} se dañó, se perdió o se dio de baja',
  },
} satisfies typeof en;
