import { createWordSet } from '../mentions/tokens';

/** A kind of place that a question can ask for. */
export type PlaceTopic = {
  /** Search index terms, of which a place needs one: a `#tag`, or a folded word of its name. */
  terms: string[];
  excludedTerms?: string[];
  keywords: Set<string>;
};

function defineTopic(terms: string, keywords: string): PlaceTopic {
  return { terms: terms.split(' '), keywords: createWordSet(keywords) };
}

/** The category `cafe` includes ice cream shops, and a guide file may give it to a bar. */
function restrictToCoffeeShops(topic: PlaceTopic): PlaceTopic {
  return { ...topic, excludedTerms: ['#bar', '#cream'] };
}

export const ANY_PLACE = defineTopic('#landmark #experience #market #restaurant #cafe', '');

export const ANY_FOOD = defineTopic(
  '#restaurant',
  `restaurant eat eating food lunch dinner supper dine dining meal hungry snack bite cuisine
   مطعم مطاعم اكل ناكل طعام غداء عشاء اتغدى نتغدى اتعشى نتعشى وجبة جائع جوعان ماكولات`,
);

export const FOOD_TOPICS = [
  restrictToCoffeeShops(
    defineTopic(
      '#cafe',
      `cafe coffee espresso cappuccino latte tea
     مقهى مقاهي مقاه قهوة كافيه كوفي شاي`,
    ),
  ),
  restrictToCoffeeShops(
    defineTopic('#breakfast #brunch #cafe', 'breakfast brunch فطور افطار افطر نفطر'),
  ),
  defineTopic(
    '#bar #pub #biergarten',
    'bar pub beer wine cocktail drinks nightlife بار حانة حانات',
  ),
  defineTopic('#cream gelateria', 'gelato gelateria cream icecream ايس ايسكريم بوظة مثلجات جيلاتو'),
  defineTopic(
    '#cake #dessert #pastry #bakery #cream',
    'cake dessert pastry pastries bakery sweet حلويات حلوى كعك مخبز معجنات',
  ),
  defineTopic('#pizza pizza pizzeria', 'pizza pizzeria بيتزا'),
  defineTopic('#pasta #italian', 'pasta carbonara معكرونة مكرونة باستا'),
  defineTopic('#burger burger', 'burger hamburger برجر برغر'),
  defineTopic('#sushi sushi', 'sushi سوشي'),
  defineTopic('#ramen #noodle ramen', 'ramen noodle رامن نودلز'),
  defineTopic('#kebab #shawarma kebab كباب شاورما', 'kebab doner shawarma كباب شاورما'),
  defineTopic('#falafel falafel فلافل', 'falafel فلافل طعمية'),
  defineTopic('#koshary koshary koshari كشري', 'koshary koshari kushari كشري'),
  defineTopic('#seafood #fish اسماك', 'seafood fish سمك اسماك بحرية'),
  defineTopic('#steak #grill #barbecue', 'steak steakhouse grill barbecue مشويات مشاوي ستيك'),
  defineTopic('#sandwich', 'sandwich ساندويتش سندويش شطيرة شطائر'),
];

export const DIETS = [
  defineTopic('#vegetarian #vegan', 'vegetarian veggie meatless نباتي نباتيين'),
  defineTopic('#vegan', 'vegan فيغان فيجان'),
  defineTopic('#halal halal', 'halal حلال'),
  defineTopic('#kosher', 'kosher كوشر'),
  defineTopic('#gluten', 'gluten coeliac celiac غلوتين جلوتين'),
];

export const CUISINES = [
  defineTopic('#italian', 'italian ايطالي'),
  defineTopic('#egyptian', 'egyptian مصري'),
  defineTopic('#lebanese #syrian', 'lebanese syrian لبناني سوري شامي'),
  defineTopic('#arab #arabic #eastern #lebanese #syrian #egyptian', 'arab arabic عربي'),
  defineTopic('#turkish', 'turkish تركي'),
  defineTopic('#greek', 'greek يوناني'),
  defineTopic('#french', 'french فرنسي'),
  defineTopic('#german', 'german الماني'),
  defineTopic('#spanish #tapas', 'spanish tapas اسباني'),
  defineTopic('#mexican', 'mexican مكسيكي'),
  defineTopic('#indian', 'indian هندي'),
  defineTopic('#chinese', 'chinese صيني'),
  defineTopic('#japanese #sushi', 'japanese ياباني'),
  defineTopic('#korean', 'korean كوري'),
  defineTopic('#thai', 'thai تايلاندي تايلندي'),
  defineTopic('#vietnamese', 'vietnamese فيتنامي'),
  defineTopic('#asian #chinese #japanese #korean #thai #vietnamese', 'asian اسيوي'),
];

export const ANY_SIGHT = defineTopic(
  '#landmark #experience',
  `sight sightseeing attraction landmark highlight detour
   معالم معلم مزارات سياحي`,
);

export const SIGHT_TOPICS = [
  defineTopic('#museum', 'museum متحف متاحف'),
  defineTopic('#gallery #museum', 'art gallery galleries painting فن فنون معرض معارض لوحات'),
  defineTopic('#market', 'market bazaar souk souq shopping souvenir سوق اسواق تسوق اتسوق هدايا'),
  defineTopic('#park #garden', 'park garden picnic حديقة حدائق منتزه متنزه'),
  defineTopic('#viewpoint', 'view viewpoint panorama sunset اطلالة منظر مطل غروب'),
  defineTopic('#theatre', 'theatre theater opera مسرح مسارح اوبرا'),
  defineTopic('#zoo #aquarium', 'zoo aquarium animal حيوان حيوانات'),
  defineTopic('#zoo #aquarium #planetarium #park', 'kid child children family اطفال اولاد عائلة'),
  defineTopic('#castle #palace #fort', 'castle palace fortress citadel قلعة قلاع قصر قصور'),
  defineTopic('#archaeological #ruins', 'ruin ancient archaeological اثار اثري اطلال'),
  defineTopic('#monument #memorial', 'monument memorial statue نصب تمثال تماثيل'),
  defineTopic('#temple #shrine temple shrine معبد', 'temple shrine معبد معابد'),
  defineTopic('#fountain', 'fountain نافورة نوافير'),
  defineTopic('#square', 'square ساحة ساحات ميدان ميادين'),
  defineTopic('#beach', 'beach شاطئ شواطئ'),
];

export const ANY_WORSHIP = defineTopic(
  '#worship #church #cathedral #mosque #synagogue #temple',
  'worship pray عبادة',
);

/** Where a source gives only `place_of_worship`, the name tells the religion. */
export const WORSHIP_TOPICS = [
  defineTopic(
    '#mosque mosque masjid moschea moschee mosquee mezquita camii مسجد جامع',
    'mosque masjid مسجد مساجد جامع جوامع صلاة',
  ),
  defineTopic(
    '#church #cathedral church cathedral basilica chiesa eglise iglesia kirche dom كنيسه كاتدراييه',
    'church cathedral basilica كنيسة كنائس كاتدرائية',
  ),
  defineTopic('#synagogue synagogue synagoge sinagoga كنيس', 'synagogue كنيس'),
];

export const PLACE_TOPICS = [
  ANY_FOOD,
  ANY_SIGHT,
  ANY_WORSHIP,
  ...FOOD_TOPICS,
  ...DIETS,
  ...CUISINES,
  ...SIGHT_TOPICS,
  ...WORSHIP_TOPICS,
];
