import type en from '@/locales/en/notifications';

export default {
  notifications: {
    title: 'Avisos',
    empty: 'No hay avisos',
    emptyHint: 'Aquí aparecen las transferencias, respuestas y reportes que te tocan.',
    unread: 'Nuevo',
    markAllRead: 'Marcar todo como leído',
    open: 'Abrir',
    email: {
      subject_one: '{{title}} (y {{count}} más)',
      subject_other: '{{title}} (y {{count}} más)',
      footer:
        'Para dejar de recibir estos correos, abre Ajustes en Toolmuster y desactiva Avisos por correo.',
    },
    unknownKind: 'Hubo un cambio que te afecta',
  },
  operations: { markNotificationsRead: 'Marcar avisos como leídos' },
} satisfies typeof en;
