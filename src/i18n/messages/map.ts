import { defineMessages } from '../messageTypes';

export const mapMessages = defineMessages({
  en: {
    cluster: { one: '1 result here', other: '%{count} results here' },
    closePreview: 'Close preview',
    empty: 'Nothing here yet. Move the map or zoom out.',
    noMatches: 'Nothing here matches your filters.',
    showAll: 'Show all',
    noCity: {
      title: 'Where shall we look?',
      description: 'Pick a city or allow location, and its places appear on the map.',
    },
  },
  ar: {
    cluster: {
      zero: 'لا نتائج هنا',
      one: 'نتيجة واحدة هنا',
      two: 'نتيجتان هنا',
      few: '%{count} نتائج هنا',
      many: '%{count} نتيجة هنا',
      other: '%{count} نتيجة هنا',
    },
    closePreview: 'إغلاق المعاينة',
    empty: 'لا شيء هنا بعد. حرّك الخريطة أو صغّرها.',
    noMatches: 'لا شيء هنا يطابق اختياراتك.',
    showAll: 'عرض الكل',
    noCity: {
      title: 'من أين نبدأ؟',
      description: 'اختر مدينة أو اسمح بالوصول إلى موقعك لتظهر الأماكن على الخريطة.',
    },
  },
});
