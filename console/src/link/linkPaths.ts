const LINK_PATH = /^\/([tbkpu]|r|invite)((?:\/[\w-]+){1,2})\/?$/i;
const APP_SCHEME = 'toolmuster';

export interface AppLink {
  kind: 'label' | 'record' | 'invite';
  appUrl: string;
}

/** Recognizes the path of a label, tag, email or invite link. Nothing is looked up, so nothing is revealed. */
export function parseLinkPath(pathname: string): AppLink | null {
  const match = LINK_PATH.exec(pathname);
  const segment = match?.[1]?.toLowerCase();
  if (!match || !segment) return null;
  const kind = segment === 'invite' ? 'invite' : segment === 'r' ? 'record' : 'label';
  return { kind, appUrl: `${APP_SCHEME}://${segment}${match[2]}` };
}
