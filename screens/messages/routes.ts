export type MessageRoutes = {
  Notifications: undefined;
  Conversations: undefined;
  Conversation: { conversationId: string } | { userId: string };
  Person: { userId: string };
};
