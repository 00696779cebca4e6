import type { Amenity } from '@contract/common';

import { PLACE_TOPICS } from './placeTopics';
import { createWordSet } from '../mentions/tokens';

export const KEYWORDS = {
  near: createWordSet(`near nearby nearest closest around beside
    قرب قريب قريبة اقرب حول جانب جوار`),
  nearUser: createWordSet('here هنا مني منا حولي قربي جانبي'),
  now: createWordSet('now الان حاليا'),
  open: createWordSet('open مفتوح مفتوحة فاتح يفتح'),
  walk: createWordSet('walk walking stroll tour itinerary جولة جولات مشي اتمشى نزهة مسار'),
  event: createWordSet(`event concert festival exhibition performance happening music
    فعالية فعاليات حفل حفلة حفلات مهرجان عروض موسيقى`),
  /** Words that point at a place from earlier in the conversation. */
  reference: createWordSet('it its there they them هناك هو هي منه منها فيه فيها اليه اليها'),
  today: createWordSet('today tonight evening اليوم الليلة مساء'),
  tomorrow: createWordSet('tomorrow غدا الغد بكرة'),
  /** Words for a later time of day, when a place that is closed now may be open. */
  later: createWordSet(`tonight evening morning late later dinner lunch breakfast
    الليلة مساء صباح لاحقا عشاء غداء فطور`),
};

export const AMENITY_KEYWORDS: Record<Amenity, Set<string>> = {
  parking: createWordSet('parking car موقف مواقف اركن سيارتي جراج'),
  restroom: createWordSet('restroom toilet bathroom wc loo حمام مرحاض مراحيض'),
  stepFree: createWordSet(`wheelchair accessible stroller pram step stairs disabled
    كرسي كراسي متحرك اعاقة درج سلالم`),
};

/** Indexed from Sunday. The weekend starts on Friday, as it does in most Arab countries. */
export const WEEKDAY_KEYWORDS = [
  'sunday weekend الاحد عطلة',
  'monday الاثنين',
  'tuesday الثلاثاء',
  'wednesday الاربعاء',
  'thursday الخميس',
  'friday weekend الجمعة عطلة',
  'saturday weekend السبت عطلة',
].map(createWordSet);

/** A question with one word of a set retrieves the city page's paragraphs with any word of it. */
export const ADVICE_KEYWORDS = [
  `transport metro subway bus tram train taxi airport
   مواصلات تنقل اتنقل مترو حافلة حافلات قطار تاكسي اجرة مطار`,
  `safe safety dangerous pickpocket pocket scam crime police emergency
   امن امنة امان خطر نشل نشالين احتيال شرطة طوارئ`,
  'pharmacy doctor hospital ambulance صيدلية طبيب مستشفى اسعاف',
  'money currency cash card atm tipping عملة نقود فلوس بطاقة صراف بقشيش اكرامية',
  'water tap drinking ماء مياه صنبور',
  'wear dress clothes shoulders ملابس البس ارتدي لباس كتفيك',
  'weather climate rain summer winter طقس مناخ مطر صيف شتاء',
  'language speak english لغة يتحدث انجليزية',
  'history founded تاريخ تاسست اسس',
].map(createWordSet);

/** Words that say what a question is about, and so are no evidence that it names a place. */
export const ALL_KEYWORDS = new Set(
  [
    ...Object.values(KEYWORDS),
    ...Object.values(AMENITY_KEYWORDS),
    ...WEEKDAY_KEYWORDS,
    ...ADVICE_KEYWORDS,
    ...PLACE_TOPICS.map((topic) => topic.keywords),
  ].flatMap((words) => [...words]),
);
