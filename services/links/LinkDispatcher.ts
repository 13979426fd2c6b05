import { parseInviteUrl } from '@/domain/auth/inviteLinks';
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
  private linkCount = 0;

  constructor(private readonly source: LinkSource) {
    source.subscribeToUrls((url) => {
      this.linkCount += 1;
      this.dispatchLink({ url, isImmediate: true });
    });
  }

  /**
   * Dispatches the link that started the app, unless a later one arrives first. Call it whenever the root view
   * mounts: Android can start a new activity in a running process, and reports that link by no event.
   */
  async dispatchInitialLink(): Promise<void> {
    const { linkCount } = this;
    const url = await this.source.getInitialUrl();
    if (url && linkCount === this.linkCount) this.dispatchLink({ url, isImmediate: false });
  }

  addHandler(handler: LinkHandler): Unsubscribe {
    this.handlers = [handler, ...this.handlers];
    if (this.pendingUrl) this.dispatchLink({ url: this.pendingUrl, isImmediate: false });
    return () => {
      this.handlers = this.handlers.filter((candidate) => candidate !== handler);
    };
  }

  private dispatchLink(link: IncomingLink): void {
    if (!isAppLink(link.url) && !parseInviteUrl(link.url)) return;
    this.pendingUrl = this.handlers.some((handleLink) => handleLink(link)) ? null : link.url;
  }
}
