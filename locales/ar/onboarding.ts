import type { onboarding as english } from '../en/onboarding';
import type { ArabicTranslation } from '../types';

export const onboarding: ArabicTranslation<typeof english> = {
  skip: 'تخطٍّ',
  next: 'متابعة',
  finish: 'ابدأ',
  progress: 'الخطوة {{step}} من {{total}}',
  language: {
    title: 'رفيق القرآن',
    message: 'اقرأ القرآن واحفظه، وحافظ على صلاتك. تطبيق مجاني بلا إعلانات ولا حساب.',
    prompt: 'اختر لغتك',
  },
  theme: {
    title: 'اختر المظهر',
    message: 'يتبع المصحف اختيارك أيضًا، ويمكنك تغييره لاحقًا من «المزيد».',
  },
  location: {
    title: 'أين تصلّي؟',
    message: 'اختر موقعك وطريقة حساب المواقيت، الآن أو لاحقًا.',
  },
  alerts: {
    title: 'اسمع الأذان',
    message: 'لتعرف متى يدخل وقت الصلاة.',
  },
};
