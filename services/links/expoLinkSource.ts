import { addEventListener, getInitialURL } from 'expo-linking';

import type { LinkSource } from './LinkDispatcher';

export const expoLinkSource: LinkSource = {
  getInitialUrl: getInitialURL,
  subscribeToUrls(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
