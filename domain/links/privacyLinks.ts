/** The paths of the link host's public pages, which the app stores ask for. */
export const PRIVACY_PAGE_NAMES = ['privacy', 'delete-account'] as const;

export type PrivacyPageName = (typeof PRIVACY_PAGE_NAMES)[number];

export function parsePrivacyPath(pathname: string): PrivacyPageName | undefined {
  return PRIVACY_PAGE_NAMES.find((name) => pathname === `/${name}` || pathname === `/${name}/`);
}

export function formatPrivacyPath(name: PrivacyPageName, locale: string): string {
  return `/${name}/?lang=${locale}`;
}
