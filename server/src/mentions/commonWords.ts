import { createWordSet, isTokenIn, type Token } from './tokens';
import type { CityRow } from '../cities/cityTables';

/** Words of everyday questions and signs, which identify nothing. */
const STOP_WORDS = createWordSet(`
  i im me my we us our you your it its they them their this that these those there here one ones
  is are was were be been do does did can could should would will may must have has had
  what whats where wheres when which who why how much many long far any some all anything something
  somewhere anywhere else other another more most very too also not no yes or but if so than then
  at in on to for from with without by about into after before between near nearby nearest close
  closest around next go get find see visit show tell know want need like take recommend suggest
  please thanks hello hi good best great nice cheap free worth place places spot thing things
  open opens closed closes hours time day now today tonight tomorrow cost price ticket tickets
  entrance entry exit welcome first two three minutes miss plan learn use try look looking buy up out
  انا نحن انت هو هي هذا هذه ذلك هناك هنا ما ماذا من متى اين وين فين كيف كم هل اي لماذا ان او لا نعم
  في على الى عن مع عند بعد قبل بين قرب قريب قريبة اقرب حول جانب مني منه منها لي لنا فيه فيها
  اريد يمكن يمكنني ممكن يوجد توجد اجد اذهب ازور زيارة اخبرني حدثني اقترح تنصح شكرا مرحبا
  افضل جيد جميل رخيص مكان اماكن شيء اخر اخرى مفتوح مفتوحة يفتح يغلق مغلق مواعيد وقت يوم الان ليلة غدا
  سعر تذكرة تذاكر دخول مدخل خروج
`);

/** Words that say what kind of place something is, but not which one. */
const PLACE_TYPE_WORDS = createWordSet(`
  museum museo musee gallery galleria church chiesa eglise kirche cathedral basilica chapel mosque
  temple shrine synagogue palace palazzo castle tower gate bridge square piazza platz street via rue
  strasse park garden fountain monument memorial statue theatre theater teatro cinema market hotel
  restaurant ristorante pizzeria trattoria cafe caffe coffee bar shop house hall station university
  library city centre center old new great grand national royal st saint san santa
  متحف معرض كنيسة مسجد جامع معبد قصر برج باب جسر ميدان ساحة شارع حديقة نافورة تمثال مسرح سينما سوق
  فندق مطعم مقهى قهوة بيت محطة جامعة مكتبة مدينة مركز قديم قديمة جديد كبير وطني
`);

/** Returns a test for whether a token can tell one place of `city` from the others. */
export function createDistinctiveTokenTest(city: CityRow): (token: Token) => boolean {
  const cityNames = [city.name, city.name_ar, ...city.alternate_names];
  const wordSets = [STOP_WORDS, PLACE_TYPE_WORDS, createWordSet(cityNames.join(' '))];
  return (token) =>
    /\p{L}.{2}|\p{Lo}{2}/u.test(token[0]) && !wordSets.some((words) => isTokenIn(token, words));
}

export function removeStopWords(tokens: Token[]): Token[] {
  return tokens.filter((token) => !isTokenIn(token, STOP_WORDS));
}
