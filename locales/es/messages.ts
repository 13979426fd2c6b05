import type en from '@/locales/en/messages';

export default {
  messages: {
    title: 'Mensajes',
    empty: 'Aún no hay mensajes',
    emptyHint: 'Escríbele a cualquier persona de tu empresa. Solo ustedes dos pueden leerlo.',
    newMessage: 'Nuevo mensaje',
    unreadCount_one: '{{count}} nuevo',
    unreadCount_other: '{{count}} nuevos',
    newBelow_one: '{{count}} mensaje nuevo',
    newBelow_other: '{{count}} mensajes nuevos',
    ownPreview: 'Tú: {{text}}',
    identityChanged:
      'La oficina cambió cómo inicia sesión {{name}}, así que solo tú puedes leer estos mensajes.',
    photoNotSent: 'No se pudo enviar la foto.',
    ownTime: 'Tú · {{time}}',
    emptyThread: 'No hay mensajes recientes',
    emptyThreadHint: 'Solo tú y {{name}} pueden leer esta conversación.',
    inputLabel: 'Mensaje',
    send: 'Enviar',
    addPhoto: 'Agregar una foto',
    loadOlder: 'Ver mensajes anteriores',
    demoNotice: 'En la demo no se pueden enviar mensajes.',
  },
  errors: { recipient_unavailable: 'Esta persona ya no puede recibir mensajes.' },
  notificationKinds: { message_received: '{{actorName}} te envió un mensaje' },
  operations: { sendMessage: 'Enviar un mensaje', markConversationRead: 'Marcar mensajes como leídos' },
} satisfies typeof en;
