import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from './environment';

/** The headless shell comes first, because it opens a browser context without building a window's UI. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = String(process.env.PATH).split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new SetupError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    // No host name but loopback resolves, so the browser cannot reach the network.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
