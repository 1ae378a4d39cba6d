export const onboarding = {
  skip: 'Skip',
  next: 'Continue',
  finish: 'Get started',
  progress: 'Step {{step}} of {{total}}',
  language: {
    title: 'Quran Companion',
    message: 'Read, memorise and keep your prayers. Free, with no ads and no account.',
    prompt: 'Choose your language',
  },
  theme: {
    title: 'Choose how it looks',
    message: 'The Mushaf follows your choice too. You can change it later under More.',
  },
  location: {
    title: 'Where do you pray?',
    message: 'Prayer times and the Qibla are worked out on this phone. You can also set this later.',
  },
  alerts: {
    title: 'Hear the adhan',
    message: 'Be called at each prayer, even when the app is closed.',
  },
} as const;
