export type MessageRoutes = {
  Notifications: undefined;
  Conversation: { conversationId: string } | { userId: string };
};
