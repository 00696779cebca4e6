import type { CityTables } from '../cities/cityTables';
import type { EventTables } from '../events/eventTables';
import type { PlaceRecordTables } from '../importers/place-records/placeRecordTables';
import type { PhotoTables } from '../photos/photoTables';
import type { PlaceTables } from '../places/placeTables';
import type { ReportTables } from '../reports/reportTables';
import type { SearchTables } from '../search/searchTables';
import type { StoryTables } from '../stories/storyTables';
import type { TelemetryTables } from '../telemetry/telemetryTables';
import type { WalkTables } from '../walks/walkTables';

export type Tables = CityTables &
  EventTables &
  PhotoTables &
  PlaceRecordTables &
  PlaceTables &
  ReportTables &
  SearchTables &
  StoryTables &
  TelemetryTables &
  WalkTables;
