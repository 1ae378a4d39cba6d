import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { useUpdateMisbaha } from '@/hooks/misbaha/useMisbahaState';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';
import { getBeadMaterial } from '@/src/core/domain/misbaha/beadStyles';
import type { MisbahaState } from '@/src/core/domain/misbaha/misbahaState';

import { CabinetLink } from './CabinetLink';
import { TargetControl } from './TargetControl';

export function MisbahaControls({ state }: { state: MisbahaState }): ReactNode {
  const { t } = useLocale();
  const isMuted = usePreference('isBeadSoundMuted');
  const updatePreferences = useUpdatePreferences();
  const updateMisbaha = useUpdateMisbaha();

  return (
    <View className="gap-3" style={useContentPadding()}>
      <View className="flex-row items-center gap-2">
        <TargetControl target={state.target} onChange={(target) => updateMisbaha(() => ({ target }))} />
        <IconButton
          icon={isMuted ? 'volume-x' : 'volume-2'}
          color={isMuted ? 'muted' : 'accent'}
          accessibilityLabel={t(isMuted ? 'misbaha.unmute' : 'misbaha.mute')}
          onPress={() => updatePreferences({ isBeadSoundMuted: !isMuted })}
        />
      </View>
      <CabinetLink material={getBeadMaterial(state.styleId)} />
    </View>
  );
}
