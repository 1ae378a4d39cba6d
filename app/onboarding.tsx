import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { OnboardingFlow } from '@/components/onboarding/OnboardingFlow';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { usePreference } from '@/providers/ServicesProvider';

export default function OnboardingScreen(): ReactNode {
  const updatePreferences = useUpdatePreferences();
  if (usePreference('isOnboardingComplete')) return <Redirect href="/" />;
  return <OnboardingFlow onComplete={() => updatePreferences({ isOnboardingComplete: true })} />;
}
