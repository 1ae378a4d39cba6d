import type { adhan as english } from '../en/adhan';
import type { ArabicTranslation } from '../types';

export const adhan: ArabicTranslation<typeof english> = {
  title: 'الأذان',
  stop: 'إيقاف',
  stopAdhan: 'إيقاف الأذان',
  playbackFailed: 'تعذّر تشغيل الأذان. حاول مرة أخرى.',
  alertTitle: 'تنبيه {{prayer}}',
  modes: {
    adhan: { label: 'أذان', description: '{{voice}}' },
    beep: { label: 'نغمة', description: 'نغمة الإشعارات في هاتفك' },
    silent: { label: 'صامت', description: 'إشعار بلا صوت' },
  },
  playsWhenSilent: {
    label: 'التشغيل في الوضع الصامت',
    description: 'يعمل كالمنبّه، وبمستوى صوته',
    none: 'أبدًا',
  },
  voices: {
    muezzinId: 'المؤذن',
    fajrMuezzinId: 'مؤذن الفجر',
    fajrRecording: 'أذان الفجر',
    regularRecording: 'دون «الصلاة خير من النوم»',
    preview: 'الاستماع إلى {{voice}}',
    stopPreview: 'إيقاف الاستماع',
  },
  test: {
    regular: 'تجربة التنبيه',
    fajr: 'تجربة تنبيه الفجر',
    scheduled: 'ينطلق التنبيه التجريبي بعد {{seconds}} ثوانٍ. اقفل هاتفك لتسمعه إشعارًا.',
    denied: 'يحتاج التنبيه التجريبي إلى تفعيل الإشعارات.',
    failed: 'تعذّر ضبط التنبيه التجريبي. حاول مرة أخرى.',
  },
  platformNotes: {
    android:
      'يُرفع الأذان كاملًا ولو كان التطبيق مغلقًا، ويتوقف بإزالة إشعاره. تُضبط التنبيهات لأسبوع مقدّمًا، فافتح التطبيق مرة في الأسبوع على الأقل.',
    ios: 'لا يتجاوز صوت الإشعار في آيفون 30 ثانية، لذا يُرفع أذان الصلوات القريبة كاملًا في إشعارات متتابعة، ويُكتفى بمطلعه لما بعدها. فتح التطبيق يوقف التتابع ويجهّز أذان الصلوات التالية. تصل التنبيهات بصفتها عاجلة، لكن مفتاح الصامت يكتمها.',
  },
  silentMode: {
    fajrPlays: 'يُرفع أذان الفجر ولو كان هاتفك صامتًا، ما لم تغيّر ذلك.',
    fajrMuted: 'لن يُرفع أذان الفجر ما دام هاتفك صامتًا.',
    ios: 'مفتاح الصامت يكتم الأذان، فاترك الرنين مفعّلًا لصلاة الفجر.',
  },
  permission: {
    offTitle: 'الإشعارات غير مفعّلة',
    offMessage: 'اسمح بها ليصلك الأذان والتذكيرات.',
    enable: 'تفعيل الإشعارات',
    blockedTitle: 'الإشعارات محظورة',
    blockedMessage: 'لن يصلك الأذان ولا التذكيرات حتى تسمح بالإشعارات من إعدادات هاتفك.',
    failedTitle: 'تعذّر تحديث التنبيهات',
    failedMessage: 'قد تكون بعض التنبيهات ناقصة أو قديمة.',
  },
  setup: {
    enabled: 'الإشعارات مفعّلة',
    ready: 'سيصلك تنبيه عند كل صلاة.',
    needsLocation: 'يبدأ الأذان بعد أن تحدّد موقعك.',
    offlineTitle: 'دون إنترنت',
    offlineMessage: 'تُضبط التنبيهات على هذا الهاتف لأسبوع مقدّمًا.',
    choiceTitle: 'اختيارك لكل صلاة',
    choiceMessage: 'أذان أو نغمة أو صامت، وصوت خاص بالفجر.',
    silentTitle: 'في الوضع الصامت',
    explanation: 'سيطلب هاتفك الإذن بالإشعارات، ولا تُستخدم إلا للأذان وتذكيراتك.',
  },
  notification: {
    prayerBody: 'حان وقت صلاة {{prayer}} في {{city}}',
    segmentBody: 'الأذان مستمر. افتح التطبيق لإيقافه.',
    renewalTitle: 'ليبقى الأذان في وقته',
    renewalBody: 'أوشكت تنبيهات الصلاة أن تنتهي. افتح التطبيق لضبطها أسبوعًا آخر.',
    testTitle: 'تنبيه تجريبي',
    testBody: 'هكذا ستسمع الأذان.',
    morningTitle: 'أذكار الصباح',
    morningBody: 'ابدأ يومك بذكر الله.',
    eveningTitle: 'أذكار المساء',
    eveningBody: 'اختم يومك بذكر الله.',
  },
  channels: {
    adhan: 'الأذان: {{voice}}',
    beep: 'نغمة الصلاة',
    silent: 'تنبيهات الصلاة الصامتة',
    reminders: 'التذكيرات',
    alarmUsage: '{{name}} (يعمل في الوضع الصامت)',
  },
};
