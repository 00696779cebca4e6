import { isDeepStrictEqual } from 'node:util';

import type { Language } from '@contract/common';

import { GENERATED_SOURCE } from './generatedSource';
import type { GenerationDependencies } from './storedCompletions';
import { numberTexts, translateToArabic } from './translation';
import { skipUnusableOutput } from './unusableOutput';
import { extractVisitAdvice } from './visitAdvice';
import type { CityRow } from '../cities/cityTables';
import type { Database } from '../database/database';
import type { ImportSummary } from '../importers/importSummary';
import type { PlaceRecord, StoredRecord } from '../importers/place-records/placeRecord';
import { findRecordsByIds } from '../importers/place-records/placeRecordRepository';
import { runImport } from '../importers/place-records/runImport';
import { retirePlaceRecords, savePlaceRecords } from '../importers/place-records/savePlaceRecords';
import { getPlaceName } from '../places/placePresenter';
import type { PlaceRow, PlaceText } from '../places/placeTables';
import { selectSourceText } from '../stories/storySource';
import { hasArabicLetter } from '../text/localizedText';

/** Fees and hours are never generated: a copy would keep an old price after the next import. */
type Content = { name?: string } & Pick<PlaceText, 'description' | 'bestTime' | 'tips'>;

/** Includes records from before the place was merged and got its current ID. */
async function findGeneratedRecords(database: Database, placeId: string): Promise<StoredRecord[]> {
  const aliases = await database
    .selectFrom('place_aliases')
    .select('alias_id')
    .where('place_id', '=', placeId)
    .execute();
  const records = await findRecordsByIds(database, [
    placeId,
    ...aliases.map((row) => row.alias_id),
  ]);
  return records.filter(({ sourceKind, isRetired }) => sourceKind === 'generated' && !isRetired);
}

/** Returns the content of `place` without the values that `generatedRecords` gave it. */
function getImportedContent(
  place: PlaceRow,
  generatedRecords: PlaceRecord[],
  language: Language,
): Content {
  function getImportedValue<Field extends keyof PlaceText>(field: Field): PlaceText[Field] {
    const value = place.texts[language]?.[field];
    const isGenerated = generatedRecords.some(({ texts }) =>
      isDeepStrictEqual(texts?.[language]?.[field], value),
    );
    return isGenerated ? undefined : value;
  }
  const name = getPlaceName(place, language);
  const isImportedName =
    language === 'en' ||
    (hasArabicLetter(name) && !generatedRecords.some(({ names }) => names?.ar === name));
  return {
    name: isImportedName ? name : undefined,
    description: getImportedValue('description'),
    bestTime: getImportedValue('bestTime'),
    tips: getImportedValue('tips'),
  };
}

/** Returns the defined fields of `content` that `importedContent` lacks. */
function pickMissingFields(content: Content, importedContent: Record<string, unknown>): Content {
  return Object.fromEntries(
    Object.entries(content).filter(([field, value]) => value && !importedContent[field]),
  );
}

async function translateContent(
  dependencies: GenerationDependencies,
  subject: string,
  { tips, ...texts }: Content,
): Promise<Content> {
  const { name, description, bestTime, ...translatedTips } = await translateToArabic(dependencies, {
    subject,
    texts: { ...texts, ...numberTexts('tip', tips ?? []) },
  });
  return { name, description, bestTime, tips: tips && Object.values(translatedTips) };
}

/** Gives `place` the advice and the Arabic text that no import has given it. */
export async function generatePlaceContent(
  dependencies: GenerationDependencies,
  { place, city }: { place: PlaceRow; city: CityRow },
  summary: ImportSummary,
): Promise<void> {
  const previousRecords = await findGeneratedRecords(dependencies.database, place.id);
  const importedEnglish = getImportedContent(place, previousRecords, 'en');
  const importedArabic = getImportedContent(place, previousRecords, 'ar');
  const placeName = getPlaceName(place, 'en');

  const adviceInput = { placeName, sourceText: selectSourceText(place, 'en') };
  const advice =
    importedEnglish.bestTime && importedEnglish.tips
      ? undefined
      : await skipUnusableOutput(extractVisitAdvice(dependencies, adviceInput), summary);
  const english = pickMissingFields(advice ?? {}, importedEnglish);

  const untranslated = pickMissingFields({ ...importedEnglish, ...english }, importedArabic);
  const subject = `${placeName} (${place.place_type}) in ${city.name}`;
  const arabic =
    (await skipUnusableOutput(translateContent(dependencies, subject, untranslated), summary)) ??
    {};

  const { name: arabicName, ...arabicText } = arabic;
  const record: PlaceRecord = {
    sourceKind: 'generated',
    id: place.id,
    source: GENERATED_SOURCE,
    names: { ar: arabicName },
    texts: { en: english, ar: arabicText },
  };
  const hasContent = [english, arabic].some((content) => Object.values(content).some(Boolean));
  const obsoleteRecords = previousRecords.filter(({ id }) => id !== place.id || !hasContent);
  await runImport(dependencies.database, async (transaction) => {
    await retirePlaceRecords(transaction, obsoleteRecords, summary);
    if (hasContent) await savePlaceRecords(transaction, [record], summary);
  });
}
