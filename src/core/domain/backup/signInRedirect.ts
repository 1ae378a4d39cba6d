const REDIRECT_PATH = 'oauthredirect';

/** Google redirects to a scheme that equals the application id. */
export function getSignInRedirectUri(applicationId: string): string {
  return `${applicationId}:/${REDIRECT_PATH}`;
}

export function isSignInRedirect(url: string): boolean {
  return url.split(/[?#]/)[0].endsWith(`/${REDIRECT_PATH}`);
}
