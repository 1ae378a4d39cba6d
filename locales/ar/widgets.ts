import type { widgets as english } from '../en/widgets';
import type { ArabicTranslation } from '../types';

export const widgets: ArabicTranslation<typeof english> = {
  introduction: 'صلوات يومك وصفحتك وتلاوتك على بُعد لمسة.',
  prayer: {
    name: 'مواقيت الصلاة',
    description: 'الصلاة القادمة ومواقيت اليوم.',
    emptyHeadline: 'حدّد موقعك',
    emptyDetail: 'المس لعرض مواقيت الصلاة.',
    expiredHeadline: 'افتح للتحديث',
    expiredDetail: 'المس لتحميل مواقيت هذا الأسبوع.',
  },
  reading: {
    name: 'القراءة',
    description: 'آخر صفحة وورد اليوم.',
    emptyHeadline: 'ابدأ القراءة',
    emptyDetail: 'المس لفتح المصحف.',
    portionPages: 'ورد اليوم: {{firstPage}}–{{lastPage}}',
    portionPage: 'ورد اليوم: صفحة {{firstPage}}',
    portionDone: 'أتممت ورد اليوم',
  },
  listening: {
    name: 'الاستماع',
    description: 'تابع التلاوة من حيث توقفت.',
    emptyHeadline: 'ابدأ الاستماع',
    emptyDetail: 'المس لاختيار قارئ.',
    resume: 'المس للمتابعة',
  },
  add: 'إضافة',
  addLabel: 'إضافة أداة {{name}}',
  addFailed: 'لا تسمح شاشتك الرئيسية بالإضافة من هنا. اتبع الخطوات في هذه الصفحة.',
  stepsTitle: 'طريقة الإضافة',
  steps: {
    hold: 'المس مطوّلًا مساحة فارغة في شاشتك الرئيسية.',
    openIos: 'اضغط «تحرير» ثم «إضافة أداة»، أو اضغط زر الإضافة.',
    openAndroid: 'اضغط «التطبيقات المصغّرة» أو «الأدوات».',
    choose: 'ابحث عن «رفيق القرآن» واختر أداة.',
  },
  freshness: 'تتبع الأدوات لغة التطبيق ومظهره. افتح التطبيق مرة في الأسبوع لتبقى محدّثة.',
};
