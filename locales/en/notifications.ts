export default {
  notifications: {
    title: 'Notifications',
    empty: 'No notifications',
    emptyHint: 'Transfers, answers and reports that concern you appear here.',
    unread: 'New',
    markAllRead: 'Mark all as read',
    open: 'Open',
    email: {
      subject_one: '{{title}} (and {{count}} more)',
      subject_other: '{{title}} (and {{count}} more)',
      footer: 'To stop these emails, open Settings in Toolmuster and turn off Email notifications.',
    },
    unknownKind: 'Something that concerns you has changed',
  },
  operations: { markNotificationsRead: 'Mark notifications as read' },
};
