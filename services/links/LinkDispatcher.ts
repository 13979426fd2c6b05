import { isAppLink } from '@/domain/links/appLinks';
import type { Unsubscribe } from '@/sync/ports';

/** The links that the system hands to the app: a tapped NFC tag, a label in the camera app, an email. */
export interface LinkSource {
  /** Resolves to the link that started the app, however long that takes. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export interface IncomingLink {
  url: string;
  /**
   * Whether the link arrived just now, which shows that its label is at hand. It is false for a link that
   * waited, and for the initial one, which Android repeats when the app is reopened from the recent apps.
   */
  isImmediate: boolean;
}

/** Returns false to leave the link to an older handler. */
export type LinkHandler = (link: IncomingLink) => boolean;

/** Gives each link to the newest handler that takes it. Without one, as before sign-in, the latest link waits. */
export class LinkDispatcher {
  private handlers: LinkHandler[] = [];
  private pendingUrl: string | null = null;

  constructor(source: LinkSource) {
    let hasLaterLink = false;
    source.subscribeToUrls((url) => {
      hasLaterLink = true;
      this.dispatchLink({ url, isImmediate: true });
    });
    void source
      .getInitialUrl()
      .then((url) => url && !hasLaterLink && this.dispatchLink({ url, isImmediate: false }));
  }

  addHandler(handler: LinkHandler): Unsubscribe {
    this.handlers = [handler, ...this.handlers];
    if (this.pendingUrl) this.dispatchLink({ url: this.pendingUrl, isImmediate: false });
    return () => {
      this.handlers = this.handlers.filter((candidate) => candidate !== handler);
    };
  }

  private dispatchLink(link: IncomingLink): void {
    if (!isAppLink(link.url)) return;
    this.pendingUrl = this.handlers.some((handleLink) => handleLink(link)) ? null : link.url;
  }
}
