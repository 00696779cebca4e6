import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { useLinks } from '@/hooks/useLinks';
import { isolateLeftToRight } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

function getDisplayHost(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?/i, '').split('/')[0];
}

type ContactSectionProps = { place: Place };

export function ContactSection({
  place: { address, website, phone },
}: ContactSectionProps): ReactNode {
  const { openUrl } = useLinks();
  if (!address && !website && !phone) return null;
  return (
    <Section title={formatMessage('place.details')}>
      {address !== '' && (
        <FlatRow icon="map-pin" label={formatMessage('place.address')} description={address} />
      )}
      {website !== null && (
        <FlatRow
          icon="globe"
          label={formatMessage('place.website')}
          description={getDisplayHost(website)}
          onPress={() => openUrl(website)}
        />
      )}
      {phone !== null && (
        <FlatRow
          icon="phone"
          label={formatMessage('place.phone')}
          description={isolateLeftToRight(phone)}
          onPress={() => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      )}
    </Section>
  );
}
