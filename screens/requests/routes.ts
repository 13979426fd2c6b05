export type RequestRoutes = { Request: { requestId: string } };
