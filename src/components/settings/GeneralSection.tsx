import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import type { Units } from '@/domain/preferences';
import { useLinks } from '@/hooks/useLinks';
import { useRequestPosition } from '@/hooks/useRequestPosition';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { useLocationStore } from '@/store/locationStore';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';

import { ChoiceRow } from './ChoiceRow';
import { LanguageRow } from './LanguageRow';

const UNITS: Units[] = ['km', 'mi'];

function UnitsRow(): ReactNode {
  const { database } = useServices();
  const units = usePreferenceStore((preferences) => preferences.units);
  return (
    <ChoiceRow
      icon="map"
      label={formatMessage('settings.units.title')}
      options={UNITS.map((value) => ({ value, label: formatMessage(`settings.units.${value}`) }))}
      value={units}
      onChange={(newUnits) => savePreferences(database, { units: newUnits })}
    />
  );
}

/** iOS lists the permission in system settings only after the app has asked for it once. */
function LocationRow(): ReactNode {
  const permission = useLocationStore((location) => location.permission) ?? 'undetermined';
  const requestPosition = useRequestPosition();
  const { openSystemSettings } = useLinks();
  const wasRequested = permission !== 'undetermined';
  return (
    <FlatRow
      icon="navigation"
      label={formatMessage('settings.location.title')}
      value={formatMessage(`settings.location.${permission}`)}
      description={formatMessage(
        wasRequested ? 'settings.location.change' : 'settings.location.request',
      )}
      onPress={wasRequested ? openSystemSettings : requestPosition}
    />
  );
}

export function GeneralSection(): ReactNode {
  return (
    <Section title={formatMessage('settings.sections.general')}>
      <LanguageRow />
      <UnitsRow />
      <LocationRow />
    </Section>
  );
}
