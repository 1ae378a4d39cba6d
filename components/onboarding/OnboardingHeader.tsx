import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/providers/LanguageProvider';

interface OnboardingHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
  onSkip(): void;
}

export function OnboardingHeader({ stepIndex, stepCount, onBack, onSkip }: OnboardingHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="min-h-[60px] flex-row items-center px-4">
      <View className="flex-1 items-start">
        {stepIndex > 0 && (
          <IconButton icon="arrow-left" accessibilityLabel={t('common.back')} onPress={onBack} />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        accessibilityLabel={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
        className="flex-row gap-1.5"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 w-7 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-track'}`}
          />
        ))}
      </View>
      <View className="flex-1 items-end">
        <Touchable
          accessibilityLabel={t('onboarding.skip')}
          onPress={() => onSkip()}
          className="justify-center px-2"
        >
          <Text weight="semibold" color="accent" maxScale={1.3}>
            {t('onboarding.skip')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
