import type en from '@/locales/en/notifications';

export default {
  notifications: {
    title: 'Avisos',
    empty: 'No hay avisos',
    emptyHint: 'Aquí aparecen las transferencias, respuestas y reportes que te tocan.',
    unread: 'Nuevo',
    markAllRead: 'Marcar todo como leído',
    unknownKind: 'Hubo un cambio que te afecta',
  },
  operations: { markNotificationsRead: 'Marcar avisos como leídos' },
} satisfies typeof en;
