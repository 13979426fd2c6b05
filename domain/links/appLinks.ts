const APP_LINK = /^[a-z][a-z0-9+.-]*:\/\/(?:[^/?#]*\/)?[tbkpur]\//i;
const RECORD_LINK = /^[a-z][a-z0-9+.-]*:\/\/(?:[^/?#]*\/)?r\/([a-z]+)\/([\w-]+)\/?(?:[?#].*)?$/i;

/** Returns whether `url` has the path of a label or a record link, even a damaged one. */
export function isAppLink(url: string): boolean {
  return APP_LINK.test(url);
}

/** Parses the link in a notification email, `https://<link host>/r/<collection>/<id>`. */
export function parseRecordLink(url: string): { collection: string; id: string } | null {
  const [, collection, id] = RECORD_LINK.exec(url) ?? [];
  return collection && id ? { collection, id } : null;
}
