import { Platform } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';

/** Returns the direction of native sliders and switches. UIKit mirrors them on an Arabic iPhone, whatever surrounds them. */
export function useControlDirection(): 'ltr' | 'rtl' {
  const { deviceLanguageCode } = useServices();
  return Platform.OS === 'ios' && deviceLanguageCode === 'ar' ? 'rtl' : 'ltr';
}
