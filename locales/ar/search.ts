import type { search as english } from '../en/search';
import type { ArabicTranslation } from '../types';

export const search: ArabicTranslation<typeof english> = {
  title: 'البحث',
  field: 'ابحث في القرآن',
  placeholder: 'كلمة أو سورة أو رقم صفحة',
  spellingLabel: 'الرسم',
  spellings: { plain: 'الإملائي', uthmani: 'العثماني' },
  goTo: 'انتقل إلى',
  prompt: {
    title: 'ابحث في القرآن',
    plain: 'اكتب الكلمات كما تكتبها عادةً، بالتشكيل أو من دونه.',
    uthmani: 'اكتب الكلمات برسم المصحف. وإن أضفت تشكيلًا فيجب أن يطابقه.',
    examples: 'جرّب أحد هذه الأمثلة',
  },
  tooShort: { title: 'تابع الكتابة', message: 'يحتاج البحث إلى حرفين على الأقل.' },
  tooLong: 'الحد الأقصى للبحث {{maximum}} حرف. اختصر ما كتبت.',
  noMatches: {
    title: 'لا نتائج',
    message: 'بحثنا في النص العربي بالرسمين. جرّب كلمات أقل، أو جزءًا من كلمة.',
  },
  fallback: {
    plain: 'وُجدت النتائج بالرسم الإملائي.',
    uthmani: 'وُجدت النتائج بالرسم العثماني.',
  },
};
