import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRecord } from '@/api/recordQueries';
import { EVENT_SOURCE } from '@/api/recordSources';
import { FlatRow } from '@/design-system/FlatRow';
import { PillButton } from '@/design-system/PillButton';
import { Section } from '@/design-system/Section';
import { Tag } from '@/design-system/Tag';
import { Typography } from '@/design-system/Typography';
import { describeEventDates, describeEventHours } from '@/domain/eventTimes';
import { getTicketLink } from '@/domain/ticketLink';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useLinks } from '@/hooks/useLinks';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';

import { PendingRecordPage } from '../feedback/PendingRecordPage';
import { PhotoGallery } from '../gallery/PhotoGallery';
import { KindBadge } from '../item/KindBadge';
import { DetailPage } from '../navigation/DetailPage';

type EventScreenProps = { eventId: string };

export function EventScreen({ eventId }: EventScreenProps): ReactNode {
  const { openUrl } = useLinks();
  const now = useCurrentMinute();
  const { value: event, error, retry } = useRecord(EVENT_SOURCE, eventId);
  if (!event) return <PendingRecordPage error={error} onRetry={retry} />;

  const { venueName, venuePlaceId, description } = event;
  const ticketLink = getTicketLink(event.ticketUrl);
  const hasEnded = !event.isCancelled && event.endsAt !== null && new Date(event.endsAt) <= now;
  return (
    <DetailPage
      title={event.title}
      header={<PhotoGallery gallery={event} category="event" />}
      footer={
        ticketLink !== null && (
          <PillButton
            icon="external-link"
            label={formatMessage('event.getTickets')}
            onPress={() => openUrl(ticketLink)}
          />
        )
      }
    >
      <View className="my-2 flex-row flex-wrap gap-1.5">
        <KindBadge kind="event" />
        {event.isCancelled && <Tag color="danger" label={formatMessage('event.cancelled')} />}
        {hasEnded && <Tag color="secondary" label={formatMessage('event.ended')} />}
      </View>
      <FlatRow icon="calendar" label={describeEventDates(event)} />
      <FlatRow icon="clock" label={describeEventHours(event)} />
      {venueName !== null && (
        <FlatRow
          icon="map-pin"
          label={venueName}
          onPress={venuePlaceId ? () => router.navigate(`/place/${venuePlaceId}`) : undefined}
        />
      )}
      {description !== '' && (
        <Section title={formatMessage('event.about')}>
          <Typography selectable variant="reading" align={getTextAlignment(description)}>
            {description}
          </Typography>
        </Section>
      )}
    </DetailPage>
  );
}
