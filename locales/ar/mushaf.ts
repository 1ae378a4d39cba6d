import type { mushaf as english } from '../en/mushaf';
import type { ArabicTranslation } from '../types';

export const mushaf: ArabicTranslation<typeof english> = {
  bookmarks: 'العلامات',
  searchLink: 'ابحث، أو انتقل إلى البقرة 255',
  continueReading: 'تابع القراءة',
  startReading: 'ابدأ القراءة',
  surahAndPage: '{{name}}، صفحة {{page}}',
  surahTitle: 'سورة {{name}}',
  indexLabel: 'الفهرس',
  index: { surah: 'السور', juz: 'الأجزاء', page: 'الصفحات' },
  revelation: { makkah: 'مكية', madinah: 'مدنية' },
  hizbQuarters: {
    start: 'الحزب {{hizb}}',
    quarter: 'ربع الحزب {{hizb}}',
    half: 'نصف الحزب {{hizb}}',
    threeQuarters: 'ثلاثة أرباع الحزب {{hizb}}',
  },
  sajdah: 'سجدة',
  ayahActions: 'خيارات الآية',
  share: 'مشاركة',
  shareFailed: 'تعذّر فتح المشاركة. أعد المحاولة.',
  nextPage: 'الصفحة التالية',
  previousPage: 'الصفحة السابقة',
  useScroll: 'تمرير متواصل',
  usePages: 'تقليب الصفحات',
  showText: 'القراءة بخط كبير',
  showPrint: 'عرض الصفحة المطبوعة',
  enterFocus: 'وضع التركيز',
  exitFocus: 'إنهاء وضع التركيز',
  jump: {
    title: 'انتقل إلى',
    field: 'سورة أو آية أو صفحة أو جزء',
    hint: 'جرّب: البقرة 255، أو صفحة 50، أو الجزء 30، أو الكهف.',
    noMatch: 'لا توجد سورة بهذا الاسم. جرّب: البقرة 255، أو صفحة 50، أو الجزء 30.',
    outOfRange: {
      page: 'صفحات المصحف من 1 إلى {{maximum}}.',
      surah: 'سور القرآن من 1 إلى {{maximum}}.',
      juz: 'أجزاء القرآن من 1 إلى {{maximum}}.',
      ayah: 'آيات سورة {{name}} من 1 إلى {{maximum}}.',
    },
  },
};
