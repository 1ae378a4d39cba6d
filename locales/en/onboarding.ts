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
    message: 'Choose a place and a calculation method for your prayer times, now or later.',
  },
  alerts: {
    title: 'Hear the adhan',
    message: 'Know when it is time to pray.',
  },
} as const;
