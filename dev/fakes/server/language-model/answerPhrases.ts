import type { LanguageName } from '../../../../server/src/language-model/outputLanguage';

const ARABIC_DAYS: Record<string, string> = {
  today: 'اليوم',
  tomorrow: 'غدًا',
  Sunday: 'الأحد',
  Monday: 'الاثنين',
  Tuesday: 'الثلاثاء',
  Wednesday: 'الأربعاء',
  Thursday: 'الخميس',
  Friday: 'الجمعة',
  Saturday: 'السبت',
};

const ENGLISH_PHRASES = {
  locale: 'en-GB',
  separator: ', ',
  placesHeading: 'Here is where I would go:',
  walksHeading: 'These walks are worth your time:',
  eventsHeading: 'Here is what’s coming up:',
  nothingFound: 'I don’t know of anything like that here yet. Try asking about sights or food.',
  open: 'open now',
  closed: 'closed now',
  hoursUnknown: 'hours unknown',
  admission: 'Admission',
  bestTime: 'Best time',
  facilities: 'Facilities',
  amenities: { parking: 'parking', restroom: 'restrooms', stepFree: 'step-free access' },
  formatOpenUntil: (time: string) => `open until ${time}`,
  formatOpening: (day: string, time: string) => `opens ${day} at ${time}`,
  formatDistance: (distance: string) => `about ${distance} away`,
  formatWalk: (distance: string, start: string) => `${distance}, starting at ${start}`,
};

export type AnswerPhrases = typeof ENGLISH_PHRASES;

export const ANSWER_PHRASES: Record<LanguageName, AnswerPhrases> = {
  English: ENGLISH_PHRASES,
  Arabic: {
    locale: 'ar-u-nu-latn',
    separator: '، ',
    placesHeading: 'أقترح عليك هذه الأماكن:',
    walksHeading: 'هذه جولات تستحق وقتك:',
    eventsHeading: 'إليك الفعاليات القادمة:',
    nothingFound: 'لا أعرف شيئًا كهذا هنا بعد. جرّب أن تسأل عن المعالم أو المطاعم.',
    open: 'مفتوح الآن',
    closed: 'مغلق الآن',
    hoursUnknown: 'المواعيد غير معروفة',
    admission: 'رسم الدخول',
    bestTime: 'أفضل وقت',
    facilities: 'المرافق',
    amenities: { parking: 'موقف سيارات', restroom: 'دورات مياه', stepFree: 'دخول بلا درج' },
    formatOpenUntil: (time) => `مفتوح حتى ${time}`,
    formatOpening: (day, time) => `يفتح ${ARABIC_DAYS[day]} الساعة ${time}`,
    formatDistance: (distance) => `على بعد نحو ${distance}`,
    formatWalk: (distance, start) => `${distance}، وتبدأ من ${start}`,
  },
};
