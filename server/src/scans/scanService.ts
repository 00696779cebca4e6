import type { Language } from '@contract/common';
import type { ScanRequest, ScanResult } from '@contract/scans';

import { prepareScanImage } from './scanImage';
import { findScanLinks, NEARBY_RADIUS_METERS, type ScanContext } from './scanLinks';
import { readScan, type ScanInput } from './scanReader';
import { getCityName } from '../cities/cityPresenter';
import { requireCityRow } from '../cities/cityRepository';
import type { Database } from '../database/database';
import { getRemainingTimeMs, type LanguageModel } from '../language-model/languageModel';
import { LANGUAGE_NAMES } from '../language-model/outputLanguage';
import { truncateAtSentence } from '../language-model/sentences';
import { getPlaceName } from '../places/placePresenter';
import { findPlaceRowsNear } from '../search/placeLookup';
import { getLocalizedValue } from '../text/localizedText';

const NEARBY_LOOKUP = { radiusMeters: NEARBY_RADIUS_METERS, limit: 40 };
const MAX_PROMPT_PLACE_COUNT = 4;
const MAX_DESCRIPTION_LENGTH = 300;

export type ScanDependencies = { database: Database; languageModel: LanguageModel };

/** The city at the position wins over `cityId`, which may be a city that the user only browses. */
async function loadScanContext(
  database: Database,
  { cityId, position }: ScanRequest,
): Promise<ScanContext> {
  const nearbyPlaces = position ? await findPlaceRowsNear(database, position, NEARBY_LOOKUP) : [];
  const id = nearbyPlaces.at(0)?.city_id ?? cityId;
  if (!id) return { position, nearbyPlaces };
  const city = await requireCityRow(database, id, 'cityId');
  return { city, position, nearbyPlaces };
}

function createScanInput({ city, nearbyPlaces }: ScanContext, language: Language): ScanInput {
  return {
    language: LANGUAGE_NAMES[language],
    city: city && getCityName(city, language),
    nearbyPlaces: nearbyPlaces
      .toSorted((first, second) => second.prominence - first.prominence)
      .slice(0, MAX_PROMPT_PLACE_COUNT)
      .map((place) => {
        const description = getLocalizedValue(place.texts, language)?.description;
        return {
          name: getPlaceName(place, language),
          description: description && truncateAtSentence(description, MAX_DESCRIPTION_LENGTH),
        };
      }),
  };
}

/** Stores neither the image nor its text. */
export async function explainScan(
  { database, languageModel }: ScanDependencies,
  request: ScanRequest,
): Promise<ScanResult> {
  const startedAt = new Date();
  const [jpegImage, context] = await Promise.all([
    prepareScanImage(request.imageBase64),
    loadScanContext(database, request),
  ]);
  const reading = await readScan(languageModel, {
    input: createScanInput(context, request.lang),
    jpegImage,
    timeoutMs: getRemainingTimeMs(startedAt),
  });
  const { place, event } = await findScanLinks(database, reading, context);
  const eventTitle = event && getLocalizedValue(event.title, request.lang);
  const placeName = place && getPlaceName(place, request.lang);
  return {
    ...reading,
    linkedPlaceId: place?.id ?? null,
    linkedEventId: event?.id ?? null,
    linkedName: eventTitle ?? placeName ?? null,
  };
}
