import type { onboarding as english } from '../en/onboarding';
import type { ArabicTranslation } from '../types';

export const onboarding: ArabicTranslation<typeof english> = {
  skip: 'تخطٍّ',
  next: 'متابعة',
  finish: 'ابدأ',
  progress: 'الخطوة {{step}} من {{total}}',
  language: {
    title: 'أهلًا بك في رفيق القرآن',
    message: 'اقرأ واحفظ وحافظ على صلاتك. مجانًا، بلا إعلانات ولا حساب.',
    prompt: 'اختر لغتك',
  },
  theme: {
    title: 'اختر المظهر',
    message: 'يتبع المصحف اختيارك أيضًا، ويمكنك تغييره لاحقًا من «المزيد».',
  },
  location: {
    title: 'أين تصلّي؟',
    message: 'تُحسب مواقيت الصلاة والقبلة على هذا الهاتف. يمكنك تحديد موقعك لاحقًا أيضًا.',
  },
  alerts: {
    title: 'اسمع الأذان',
    message: 'يصلك النداء عند كل صلاة، ولو كان التطبيق مغلقًا.',
  },
};
