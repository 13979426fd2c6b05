export type RequestRoutes = {
  Requests: undefined;
  Request: { requestId: string };
  NewRequest: undefined;
  EditRequest: { requestId: string };
};
