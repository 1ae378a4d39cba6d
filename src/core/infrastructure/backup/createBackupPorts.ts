import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceFileExchange } from './deviceFileExchange';
import { DriveBackupStore } from './DriveBackupStore';
import { DriveClient } from './DriveClient';
import { GoogleAccount, type OAuthClient } from './GoogleAccount';
import type { BackupPorts } from '../../application/ports/backup';
import { getSignInRedirectUri } from '../../domain/backup/signInRedirect';

const DRIVE_BASE_URL = 'https://www.googleapis.com';

function getOAuthClient(): OAuthClient {
  const isIos = Platform.OS === 'ios';
  const clientId = isIos
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  const applicationId = isIos
    ? Constants.expoConfig?.ios?.bundleIdentifier
    : Constants.expoConfig?.android?.package;
  return { clientId: clientId ?? '', redirectUri: getSignInRedirectUri(applicationId!) };
}

export function createBackupPorts(): BackupPorts {
  const account = new GoogleAccount(getOAuthClient);
  // `DriveClient` reads body streams, which React Native's own `fetch` lacks.
  const client = new DriveClient({ fetch: (url, request) => fetch(url, request), tokens: account });
  return {
    backupAccount: account,
    backupStore: new DriveBackupStore(client, DRIVE_BASE_URL),
    backupFiles: deviceFileExchange,
  };
}
