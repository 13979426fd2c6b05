export default {
  toolRequests: {
    requestedBy: '{{name}} is asking for this tool',
    askedPerson: 'Your request is waiting for {{name}}',
    askedStaff: 'Your request is waiting for a foreman or the warehouse',
    send: 'Send',
    decline: 'Decline',
    withdraw: 'Withdraw request',
    declined: 'Request declined',
    withdrawn: 'Request withdrawn',
  },
  errors: {
    recently_declined: 'Your request was declined. You can ask again an hour after you last asked.',
    too_many_tool_requests: 'You have {{maximum}} requests waiting. Withdraw one in your Inbox first.',
    too_many_requesters: '{{maximum}} people are already waiting for this tool.',
    tool_request_ended: 'The request for {{toolName}} was already answered or withdrawn.',
  },
  operations: {
    declineToolRequest: 'Decline a request for a tool',
    withdrawToolRequest: 'Withdraw a request for a tool',
  },
  notificationKinds: {
    tool_request_declined: '{{actorName}} declined your request for {{toolName}}',
    tool_request_moved: 'Your request ended: {{toolName}} went to {{locationName}}',
    tool_request_unavailable: 'Your request ended: {{toolName}} is damaged, missing or retired',
  },
};
