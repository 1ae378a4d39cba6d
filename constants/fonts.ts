import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const INTERFACE_FONTS: Record<'en' | 'ar', Record<FontWeight, string>> = {
  en: { regular: 'Inter-Regular', medium: 'Inter-Medium', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' },
  ar: {
    regular: 'PlexArabic-Regular',
    medium: 'PlexArabic-Medium',
    semibold: 'PlexArabic-SemiBold',
    bold: 'PlexArabic-Bold',
  },
};

export const DHIKR_FONT = 'Amiri-Regular';
export const HAFS_FONT = 'UthmanicHafs';
export const SURAH_NAME_FONT = 'SurahNames';

/** Fonts that load before the first screen. Page fonts load on demand. */
export const STARTUP_FONT_ASSETS: Record<string, number | string> = {
  [INTERFACE_FONTS.en.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [INTERFACE_FONTS.en.medium]: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  [INTERFACE_FONTS.en.semibold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [INTERFACE_FONTS.en.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  [INTERFACE_FONTS.ar
    .regular]: require('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  [INTERFACE_FONTS.ar
    .medium]: require('@expo-google-fonts/ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf'),
  [INTERFACE_FONTS.ar
    .semibold]: require('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
  [INTERFACE_FONTS.ar
    .bold]: require('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf'),
  [DHIKR_FONT]: require('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'),
  [HAFS_FONT]: require('@/assets/generated/fonts/hafs.ttf'),
  [SURAH_NAME_FONT]: require('@/assets/generated/fonts/surah-names.ttf'),
  // An icon has no size until its font has loaded.
  ...Feather.font,
  ...MaterialCommunityIcons.font,
};
