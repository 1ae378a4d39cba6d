import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertSetup } from '@/components/adhan/AlertSetup';
import { LocationSetup } from '@/components/prayer/LocationSetup';
import { AppLogo } from '@/components/settings/AppLogo';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';

import { LanguageChoices } from './LanguageChoices';
import { OnboardingHeader } from './OnboardingHeader';
import { ThemeChoices } from './ThemeChoices';

const STEPS = [
  { name: 'language', picture: <AppLogo size={112} />, body: <LanguageChoices /> },
  { name: 'theme', picture: <IconBadge icon="moon" size={56} />, body: <ThemeChoices /> },
  { name: 'location', picture: <IconBadge icon="map-pin" size={56} />, body: <LocationSetup /> },
  { name: 'alerts', picture: <IconBadge icon="bell" size={56} />, body: <AlertSetup /> },
] as const;

/** Each step saves its choice at once, so skipping keeps what was already chosen. */
export function OnboardingFlow({ onComplete }: { onComplete(): void }): ReactNode {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const isLargeText = useLargeText();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, picture, body } = STEPS[stepIndex];
  const title = t(`onboarding.${name}.title`);
  const isLastStep = stepIndex === STEPS.length - 1;

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  useBackButton(stepIndex > 0, showPreviousStep);
  // A screen reader keeps its focus on Continue, so it would not notice the next step.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen>
      <OnboardingHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={showPreviousStep}
        onSkip={onComplete}
      />
      <ScreenScrollView key={name}>
        <View className="items-center gap-2 px-4 pb-3 pt-4">
          {!isLargeText && <View className="pb-2">{picture}</View>}
          <Text role="heading" size={24} weight="bold" align="center" maxScale={1.4}>
            {title}
          </Text>
          <Text color="muted" align="center" maxScale={1.4}>
            {t(`onboarding.${name}.message`)}
          </Text>
        </View>
        {body}
      </ScreenScrollView>
      <View className="px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
        <Button
          label={t(isLastStep ? 'onboarding.finish' : 'onboarding.next')}
          onPress={isLastStep ? onComplete : () => setStepIndex(stepIndex + 1)}
        />
      </View>
    </Screen>
  );
}
