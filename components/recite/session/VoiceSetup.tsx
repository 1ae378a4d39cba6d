import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ModelDownloadCard } from '@/components/downloads/ModelDownloadCard';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { useRecitationModel } from '@/hooks/downloads/useRecitationModel';
import { useMicrophonePermission } from '@/hooks/recite/useMicrophonePermission';
import { useLocale } from '@/providers/LanguageProvider';

import { SetupScreen } from './SetupScreen';
import type { RecitationViewProps } from './types';
import { VoiceRecitation } from './VoiceRecitation';

/** Shows the recitation once the model is on the phone and the microphone is allowed. */
export function VoiceSetup(props: RecitationViewProps & { onUseTap(): void }): ReactNode {
  const { t } = useLocale();
  const { state, uri, redownload } = useRecitationModel();
  const { query, requestPermission } = useMicrophonePermission();
  const setup = { headerTitle: props.title, onUseTap: props.onUseTap };

  if (state === undefined) return null;
  if (uri === null) {
    return (
      <SetupScreen
        {...setup}
        icon="download-cloud"
        title={t('recite.model.title')}
        message={t('recite.model.message')}
      >
        <ModelDownloadCard />
      </SetupScreen>
    );
  }
  return (
    <QueryView query={query} placeholder={null}>
      {(permission) => {
        if (permission === 'granted')
          return <VoiceRecitation {...props} modelUri={uri} onRedownload={redownload} />;
        const isUnasked = permission === 'undetermined';
        return (
          <SetupScreen
            {...setup}
            icon={isUnasked ? 'mic' : 'mic-off'}
            title={t(isUnasked ? 'recite.microphone.title' : 'recite.microphone.deniedTitle')}
            message={t(isUnasked ? 'recite.microphone.message' : 'recite.microphone.deniedMessage')}
          >
            {permission !== 'blocked' && (
              <Button label={t('recite.microphone.allow')} onPress={requestPermission} />
            )}
            {!isUnasked && (
              <Button
                label={t('common.openSettings')}
                variant={permission === 'blocked' ? 'primary' : 'neutral'}
                onPress={() => void Linking.openSettings()}
              />
            )}
          </SetupScreen>
        );
      }}
    </QueryView>
  );
}
