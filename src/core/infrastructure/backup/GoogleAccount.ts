import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  refreshAsync,
  TokenError,
  type TokenResponse,
} from 'expo-auth-session';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { AccessTokenSource } from './DriveClient';
import { raceTimeout, REQUEST_TIMEOUT_MS } from './raceTimeout';
import type { BackupAccount } from '../../application/ports/backup';
import { BackupError } from '../../domain/backup/BackupError';

const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const ACCESS_TOKEN_KEY = 'google.accessToken';
const REFRESH_TOKEN_KEY = 'google.refreshToken';

export interface OAuthClient {
  /** Empty in a build without Google sign-in. */
  clientId: string;
  redirectUri: string;
}

function saveToken(key: string, token: string): Promise<void> {
  return setItemAsync(key, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
}

/** Uses the generic `AuthRequest`, because the library's Google provider adds the profile and email scopes. */
export class GoogleAccount implements BackupAccount, AccessTokenSource {
  constructor(private readonly getClient: () => OAuthClient) {}

  isConfigured(): boolean {
    return this.getClient().clientId !== '';
  }

  async isSignedIn(): Promise<boolean> {
    return (await getItemAsync(REFRESH_TOKEN_KEY)) !== null;
  }

  async signIn(): Promise<void> {
    const client = this.getClient();
    const request = new AuthRequest({
      ...client,
      scopes: [APP_DATA_SCOPE],
      usePKCE: true,
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync(ENDPOINTS);
    if (result.type === 'error' && result.error?.code !== 'access_denied') {
      throw new BackupError('signInFailed', `authorization failed with ${result.error?.code}`);
    }
    if (result.type !== 'success') return;

    const { accessToken, refreshToken } = await this.awaitTokens(
      exchangeCodeAsync(
        { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier! } },
        ENDPOINTS,
      ),
      'signInFailed',
    );
    if (!refreshToken) throw new BackupError('signInFailed', 'the token response has no refresh_token');
    await saveToken(ACCESS_TOKEN_KEY, accessToken);
    await saveToken(REFRESH_TOKEN_KEY, refreshToken);
  }

  /** Revokes nothing: that would sign out the user's other phones, and Drive may then delete the backup. */
  async signOut(): Promise<void> {
    await deleteItemAsync(ACCESS_TOKEN_KEY);
    await deleteItemAsync(REFRESH_TOKEN_KEY);
  }

  async getAccessToken(): Promise<string> {
    return (await getItemAsync(ACCESS_TOKEN_KEY)) ?? this.renewAccessToken();
  }

  async renewAccessToken(): Promise<string> {
    const refreshToken = await getItemAsync(REFRESH_TOKEN_KEY);
    if (!refreshToken) throw new BackupError('signedOut', 'no refresh token is stored');

    const { clientId } = this.getClient();
    const { accessToken } = await this.awaitTokens(
      refreshAsync({ clientId, refreshToken }, ENDPOINTS),
      'signedOut',
    );
    await saveToken(ACCESS_TOKEN_KEY, accessToken);
    return accessToken;
  }

  /** An expired or revoked grant signs the user out, and rejects with `invalidGrantReason`. */
  private async awaitTokens(
    response: Promise<TokenResponse>,
    invalidGrantReason: 'signInFailed' | 'signedOut',
  ): Promise<TokenResponse> {
    try {
      return await raceTimeout(response, REQUEST_TIMEOUT_MS);
    } catch (cause) {
      if (cause instanceof BackupError) throw cause;
      if (!(cause instanceof TokenError))
        throw new BackupError('offline', 'the token request failed', { cause });
      if (cause.code !== 'invalid_grant') throw new BackupError('signInFailed', cause.message, { cause });
      await this.signOut();
      throw new BackupError(invalidGrantReason, cause.message, { cause });
    }
  }
}
