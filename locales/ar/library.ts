import type { library as english } from '../en/library';
import type { ArabicTranslation } from '../types';

export const library: ArabicTranslation<typeof english> = {
  bookmarks: 'العلامات',
  addBookmark: 'إضافة علامة',
  removeBookmark: 'إزالة العلامة',
  noBookmarks: 'لا توجد علامات',
  noBookmarksHint: 'اضغط مطوّلًا على آية في المصحف لتضع عليها علامة.',
  openMushaf: 'افتح المصحف',
};
