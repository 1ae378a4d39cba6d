import type { qibla as english } from '../en/qibla';
import type { ArabicTranslation } from '../types';

export const qibla: ArabicTranslation<typeof english> = {
  title: 'القبلة',
  noLocation: 'يعتمد اتجاه القبلة على مكانك.',
  updateLocation: 'تحديث الموقع',
  changeLocation: 'تغيير الموقع',
  modes: { label: 'طريقة تحديد القبلة', compass: 'البوصلة', sun: 'الشمس' },
  useSun: 'استعن بالشمس',
  useCompass: 'استخدم البوصلة',
  dial: { compass: 'بوصلة يشير مؤشرها إلى الكعبة', sun: 'الشمس خلفك وظلّك أمامك، والمؤشر يشير إلى الكعبة' },
  cardinal: { north: 'شمال', east: 'شرق', south: 'جنوب', west: 'غرب' },
  degrees: '{{degrees}}°',
  kilometres: '{{distance}} كم',
  guidance: {
    turnRight: 'استدر يمينًا {{degrees}}°',
    turnLeft: 'استدر يسارًا {{degrees}}°',
    aligned: 'أنت متّجه إلى القبلة',
    holdFlat: 'أمسك الهاتف أفقيًا',
    waiting: 'جارٍ تحديد الشمال',
  },
  hints: {
    turning: 'أبقِ الهاتف أفقيًا وبعيدًا عن المعادن',
    aligned: 'أعلى الهاتف يشير إلى الكعبة',
    tilted: 'تعمل البوصلة والشاشة متّجهة إلى الأعلى',
    waiting: 'حرّك الهاتف راسمًا حلقتين في الهواء',
  },
  facts: {
    bearing: 'من الشمال الحقيقي',
    distance: 'إلى الكعبة',
    accuracy: 'الدقة',
    sunAzimuth: 'سَمْت الشمس',
    sunToQibla: 'القبلة من الشمس',
    qiblaBearing: 'سَمْت القبلة',
  },
  accuracy: { good: 'جيدة', low: 'منخفضة', unknown: 'غير معروفة' },
  banner: {
    low: {
      title: 'دقة البوصلة منخفضة',
      message: 'ابتعد عن المعادن والمغناطيس، ثم حرّك الهاتف راسمًا حلقتين في الهواء.',
    },
    unknown: {
      title: 'دقة البوصلة غير معروفة',
      message: 'لا يبيّن هاتفك دقتها إلا إذا سمحت للتطبيق بالوصول إلى الموقع.',
    },
  },
  noCompass: {
    title: 'البوصلة غير متاحة',
    message: 'لا توجد بوصلة تعمل في هذا الهاتف. يمكنك معرفة القبلة نهارًا من ظلّك.',
  },
  atKaaba: {
    title: 'أنت عند الكعبة',
    message:
      'موقعك المحفوظ أقرب من أن يُحسب له اتجاه، فاستقبل عين الكعبة. وإن كنت في مكان آخر من مكة فحدّث موقعك عبر GPS.',
  },
  sun: {
    fromShadow: {
      right: '{{degrees}}° عن يمين ظلّك',
      left: '{{degrees}}° عن يسار ظلّك',
      ahead: 'في اتجاه ظلّك',
    },
    steps: {
      right: 'قف وظلّك أمامك مباشرة، ثم استدر يمينًا {{degrees}}°.',
      left: 'قف وظلّك أمامك مباشرة، ثم استدر يسارًا {{degrees}}°.',
      ahead: 'إذا وقفت وظلّك أمامك مباشرة فأنت متّجه إلى القبلة.',
    },
    fromSun: { right: '{{degrees}}° يمينًا', left: '{{degrees}}° يسارًا', ahead: '{{degrees}}°' },
    warning: 'لا تنظر إلى الشمس مباشرة.',
    belowHorizon: {
      title: 'وضع الشمس غير متاح',
      message: 'الشمس تحت الأفق. استخدم البوصلة، أو عُد بعد الشروق.',
    },
    nearZenith: {
      title: 'الشمس فوق رأسك',
      message: 'ظلّك أقصر من أن يُستدلّ به. استخدم البوصلة، أو حاول بعد نحو ساعة.',
    },
  },
};
