export const DEV_PROJECT_ID = 'demo-toolmuster';
export const DEV_COMPANY_ID = 'example-electric';
export const DEV_LINK_HOST = 'tools.example.com';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_BASE_PORT = 7100;
export const TEST_BASE_PORT = 7200;

/** All local servers use consecutive ports, so a client derives every address from the port that served it. */
export function getPorts(basePort: number) {
  return {
    app: basePort,
    console: basePort + 1,
    mailbox: basePort + 2,
    auth: basePort + 3,
    firestore: basePort + 4,
    functions: basePort + 5,
    smtp: basePort + 6,
    hub: basePort + 7,
    logging: basePort + 8,
    firestoreWebSocket: basePort + 9,
    eventarc: basePort + 10,
    tasks: basePort + 11,
  };
}

export type Ports = ReturnType<typeof getPorts>;

export function getTestLoginEmail(userId: string): string {
  return `${userId}@example.com`;
}
