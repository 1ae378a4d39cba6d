import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { LocationChoice } from '@/hooks/prayer/useLocationChoice';
import { useLocale } from '@/providers/LanguageProvider';

/** The button that reads the phone's location, with the reason for asking or the latest failure. */
export function GpsButton({ choice }: { choice: LocationChoice }): ReactNode {
  const { t } = useLocale();
  const { isLocating, failure, chooseCurrentLocation } = choice;
  const settingsAction = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <View className="gap-2">
      <Button
        variant="tinted"
        icon="navigation"
        label={t(isLocating ? 'prayer.location.locating' : 'prayer.location.useGps')}
        isBusy={isLocating}
        onPress={chooseCurrentLocation}
      />
      {failure ? (
        <Banner
          tone="warning"
          title={t(`prayer.location.failures.${failure}.title`)}
          message={t(`prayer.location.failures.${failure}.message`)}
          action={failure === 'blocked' ? settingsAction : undefined}
        />
      ) : (
        <Text size={13} color="muted" align="center" className="px-2">
          {t('prayer.location.explanation')}
        </Text>
      )}
    </View>
  );
}
