import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { ExternalPages } from '../external-pages.ts';

const returnUrl = 'citytransport://return';
const listeners = new Set<(url: string) => void>();

export const externalPages: ExternalPages = {
  returnUrl,
  // Only iOS has the ephemeral session. Android's shares its cookies with the browser.
  keepsCookies: Platform.OS === 'android',

  reserve: () => ({
    async show(url) {
      // An ephemeral session spares iOS users a "wants to sign in" prompt before each payment.
      const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
      // iOS hands the address only to this call. Android also raises it as a link.
      if (result.type === 'success') for (const listener of listeners) listener(result.url);
    },
    discard() {},
  }),

  onReturn(listener) {
    const onLink = (url: string | null) => {
      if (listeners.has(listener) && url?.startsWith(returnUrl)) listener(url);
    };
    listeners.add(listener);
    const links = Linking.addEventListener('url', ({ url }) => onLink(url));
    void Linking.getInitialURL().then(onLink);
    return () => {
      listeners.delete(listener);
      links.remove();
    };
  },
};
