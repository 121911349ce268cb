import { PAYMENT_RETURN_LINK } from '@komadome/core';

export type ActionNavigation =
  { kind: 'page' | 'return' | 'blocked' } | { kind: 'app'; url: string };

const BLOCKED_SCHEMES = [
  'javascript',
  'file',
  'content',
  'data',
  'blob',
  'intent',
  'komadome',
];

/** Rewrites Android's intent://path#Intent;scheme=name;…;end as name://path. */
function resolveIntentUrl(url: string): string {
  return url.replace(
    /^intent:\/\/([^#]*)#Intent;(?:.*;)?scheme=([\w.+-]+);.*$/,
    '$2://$1'
  );
}

/** Decides what the 3-D Secure or wallet page's navigation to url means. */
export function classifyActionUrl(
  url: string,
  paymentReturnUrl: string | undefined
): ActionNavigation {
  const address = url.split(/[?#]/)[0];
  if (address === paymentReturnUrl || address === PAYMENT_RETURN_LINK) {
    return { kind: 'return' };
  }
  if (/^(https?|about):/i.test(url)) {
    return { kind: 'page' };
  }
  const appUrl = resolveIntentUrl(url);
  const scheme = /^([a-z][\w.+-]*):/i.exec(appUrl)?.[1]?.toLowerCase();
  return scheme && !BLOCKED_SCHEMES.includes(scheme)
    ? { kind: 'app', url: appUrl }
    : { kind: 'blocked' };
}
