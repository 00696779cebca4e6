import { splitSearchWords } from '../../text/foldText';

/** Words that people type for a tag, which is a word of a category, place type, cuisine or diet. */
const SYNONYMS_BY_TAG: Record<string, string> = {
  aquarium: 'aquariums أكواريوم',
  archaeological: 'ruins archaeology آثار أثري',
  artwork: 'statue statues sculpture تمثال تماثيل',
  bakery: 'bakeries مخبز مخابز',
  bar: 'bars بار',
  beach: 'beaches شاطئ شواطئ',
  breakfast: 'فطور إفطار',
  bridge: 'bridges جسر جسور كوبري',
  burger: 'burgers برجر برغر',
  cafe: 'cafes coffee مقهى مقاهي مقاه كافيه قهوة',
  castle: 'castles قلعة قلاع',
  chicken: 'دجاج',
  chinese: 'صيني',
  church: 'churches كنيسة كنائس',
  cream: 'gelato icecream آيس بوظة جيلاتو',
  egyptian: 'مصري',
  event: 'events فعالية فعاليات',
  fountain: 'fountains نافورة نوافير',
  gallery: 'galleries معرض معارض',
  halal: 'حلال',
  indian: 'هندي',
  italian: 'إيطالي',
  japanese: 'ياباني',
  kebab: 'kebabs shawarma كباب شاورما',
  landmark: 'landmarks sights attractions معلم معالم',
  lebanese: 'لبناني',
  market: 'markets bazaar souk souq سوق أسواق',
  monument: 'monuments نصب',
  mosque: 'mosques مسجد مساجد جامع جوامع',
  museum: 'museums متحف متاحف',
  palace: 'palaces قصر قصور',
  park: 'parks gardens حديقة حدائق',
  pizza: 'pizzas pizzeria بيتزا',
  pub: 'pubs حانة',
  restaurant: 'restaurants food مطعم مطاعم طعام',
  seafood: 'fish سمك أسماك',
  square: 'squares ساحة ميدان',
  sushi: 'سوشي',
  synagogue: 'synagogues كنيس',
  temple: 'temples معبد معابد',
  theatre: 'theatres theater theaters مسرح مسارح',
  turkish: 'تركي',
  vegetarian: 'veggie نباتي',
  viewpoint: 'viewpoints إطلالة',
  walk: 'walks tours جولة جولات',
  zoo: 'zoos',
};

const TAG_BY_WORD = new Map(
  Object.entries(SYNONYMS_BY_TAG).flatMap(([tag, synonyms]) =>
    [tag, ...splitSearchWords(synonyms)].map((word) => [word, tag]),
  ),
);

/** Returns the tag that the search word `word` names: `museum` for `museums` and for `متحف`. */
export function findTag(word: string): string | undefined {
  return TAG_BY_WORD.get(word);
}
