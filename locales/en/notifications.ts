export default {
  notifications: {
    title: 'Notifications',
    empty: 'No notifications',
    emptyHint: 'Transfers, answers and reports that concern you appear here.',
    unread: 'New',
    markAllRead: 'Mark all as read',
    unknownKind: 'Something that concerns you has changed',
  },
  operations: { markNotificationsRead: 'Mark notifications as read' },
};
