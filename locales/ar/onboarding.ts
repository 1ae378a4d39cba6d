import type { onboarding as english } from '../en/onboarding';
import type { ArabicTranslation } from '../types';

export const onboarding: ArabicTranslation<typeof english> = {};
