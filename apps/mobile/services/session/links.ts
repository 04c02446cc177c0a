import { addEventListener, getLinkingURL } from 'expo-linking';
import { enterBusinessMode, enterCustomerMode } from '@/stores/mode';
import { useSessionStore } from '@/stores/session';

/** What comes before the path: a web origin, Expo Go's address, or the app's own scheme. */
const BEFORE_PATH = /^(https?:\/\/[^/?#]*|exps?:\/\/[^/?#]*(\/--)?|[\w+.-]+:)\/*/;
const NO_DESTINATION = /^\/($|\?|expo-development-client)/;
const BUSINESS_TAB = /^\/(counter|programme|account)\/?($|\?)/;
const CUSTOMER_TAB = /^\/(rewards|discover|notifications|profile)\/?($|\?)/;

let waitingLink: string | null = null;

function remember(url: string | null): void {
  const href = url?.replace(BEFORE_PATH, '/');
  if (href && !NO_DESTINATION.test(href)) waitingLink = href;
}

/** Holds a link that was opened while signed out, and lets a link to a tab choose the mode. */
export function watchLinks(): () => void {
  remember(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => {
    // On the web this event is any `postMessage`, and a new link reloads the page anyway.
    if (!url.startsWith('http') && useSessionStore.getState().status === 'signedOut') remember(url);
  });
  const unsubscribe = useSessionStore.subscribe(({ status }, previous) => {
    if (!waitingLink || status !== 'signedIn' || previous.status === 'signedIn') return;
    if (BUSINESS_TAB.test(waitingLink)) enterBusinessMode();
    if (CUSTOMER_TAB.test(waitingLink)) enterCustomerMode();
    // With a restored sign-in the router follows the link by itself.
    if (previous.status === 'starting') waitingLink = null;
  });
  return () => {
    subscription.remove();
    unsubscribe();
  };
}

/** A screen that opened without a sign-in needs no second visit after it. */
export function noteOpenedSignedOut(pathname: string): void {
  if (waitingLink?.split('?')[0] === pathname) waitingLink = null;
}

export function takeWaitingLink(): string | null {
  const link = waitingLink;
  waitingLink = null;
  return link;
}
