import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { StackPage } from '../navigation/StackPage';
import { SourceRow } from '../sources/SourceRow';

const SOURCES = {
  openStreetMap: { licence: 'ODbL 1.0', url: 'https://www.openstreetmap.org/copyright' },
  wikivoyage: {
    licence: 'CC BY-SA 4.0',
    url: 'https://en.wikivoyage.org/wiki/Wikivoyage:Copyleft',
  },
  wikipedia: { licence: 'CC BY-SA 4.0', url: 'https://en.wikipedia.org/wiki/Wikipedia:Copyrights' },
  geoNames: { licence: 'CC BY 4.0', url: 'https://www.geonames.org/about.html' },
  googleMaps: { licence: null, url: 'https://www.google.com/help/legalnotices_maps/' },
  plex: { licence: 'OFL 1.1', url: 'https://github.com/IBM/plex' },
  feather: { licence: 'MIT', url: 'https://github.com/feathericons/feather' },
};

type CreditRowProps = { source: keyof typeof SOURCES };

function CreditRow({ source }: CreditRowProps): ReactNode {
  const { licence, url } = SOURCES[source];
  return (
    <SourceRow
      name={formatMessage(`settings.credits.${source}.name`)}
      description={joinDetails([formatMessage(`settings.credits.${source}.use`), licence])}
      url={url}
    />
  );
}

export function CreditsScreen(): ReactNode {
  return (
    <StackPage title={formatMessage('settings.credits.title')}>
      <ScrollView contentContainerClassName="px-margin pb-8">
        <Typography variant="reading">{formatMessage('settings.credits.introduction')}</Typography>
        <Section title={formatMessage('settings.credits.content')}>
          <CreditRow source="openStreetMap" />
          <CreditRow source="wikivoyage" />
          <CreditRow source="wikipedia" />
          <CreditRow source="geoNames" />
          <Typography variant="caption" color="secondary" className="mt-2">
            {formatMessage('settings.credits.adaptation')}
          </Typography>
        </Section>
        <Section title={formatMessage('settings.credits.design')}>
          <CreditRow source="googleMaps" />
          <CreditRow source="plex" />
          <CreditRow source="feather" />
        </Section>
      </ScrollView>
    </StackPage>
  );
}
