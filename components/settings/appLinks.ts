import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';

/** The screens with no tab. Each name is also its key under `settings.links`. */
export const APP_LINKS = {
  bookmarks: { href: '/bookmarks', icon: 'bookmark' },
  reflections: { href: '/reflections', icon: 'edit-3' },
  ribbons: { href: '/ribbons', icon: 'mc:bookmark-multiple-outline' },
  khatma: { href: '/khatma', icon: 'calendar' },
  words: { href: '/my-words', icon: 'layers' },
  listen: { href: '/listen', icon: 'headphones' },
  search: { href: '/search', icon: 'search' },
  prayerSettings: { href: '/prayer-settings', icon: 'sliders' },
  reminders: { href: '/reminders', icon: 'bell' },
  qibla: { href: '/qibla', icon: 'compass' },
  misbaha: { href: '/misbaha', icon: 'mc:dots-circle' },
  widgets: { href: '/widgets', icon: 'layout' },
  backup: { href: '/backup', icon: 'upload-cloud' },
  storage: { href: '/storage', icon: 'hard-drive' },
  privacy: { href: '/privacy', icon: 'shield' },
  credits: { href: '/credits', icon: 'heart' },
} satisfies Record<string, { href: Href; icon: IconName }>;

export type AppLinkName = keyof typeof APP_LINKS;
