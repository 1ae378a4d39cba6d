import type { BackupAccount } from '@/src/core/application/ports/backup';
import { BackupError } from '@/src/core/domain/backup/BackupError';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDevControl } from '../controls/registry';

const SIGNED_IN_KEY = 'dev.backup.isSignedIn';

/** The test login. It contacts nobody, and the `googleSignIn` control chooses its outcome. */
export function createTestAccount(): BackupAccount {
  const control = createDevControl('googleSignIn', ['succeeds', 'cancelled', 'fails', 'unconfigured']);
  return {
    isConfigured: () => control.getState() !== 'unconfigured',
    isSignedIn: async () => (await AsyncStorage.getItem(SIGNED_IN_KEY)) !== null,
    async signIn() {
      if (control.getState() === 'fails')
        throw new BackupError('signInFailed', 'dev control googleSignIn is fails');
      if (control.getState() === 'succeeds') await AsyncStorage.setItem(SIGNED_IN_KEY, 'true');
    },
    signOut: () => AsyncStorage.removeItem(SIGNED_IN_KEY),
  };
}
