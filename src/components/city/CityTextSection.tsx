import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Section } from '@/design-system/Section';
import { Tappable } from '@/design-system/Tappable';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';
import type { CitySection } from '@contract/cities';

/** A section with more characters than this opens with its first paragraph only. */
const COLLAPSE_THRESHOLD_LENGTH = 700;

type CityTextSectionProps = { section: CitySection };

export function CityTextSection({
  section: { title, paragraphs },
}: CityTextSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isWhole = isExpanded || paragraphs.join('').length <= COLLAPSE_THRESHOLD_LENGTH;
  const visibleParagraphs = isWhole ? paragraphs : paragraphs.slice(0, 1);
  return (
    <Section title={title} titleAlign={getTextAlignment(title)}>
      <View className="gap-3">
        {visibleParagraphs.map((paragraph, index) => (
          <Typography key={index} selectable variant="reading" align={getTextAlignment(paragraph)}>
            {paragraph}
          </Typography>
        ))}
      </View>
      {visibleParagraphs.length < paragraphs.length && (
        <Tappable
          accessibilityHint={title}
          className="min-h-11 justify-center"
          onPress={() => setIsExpanded(true)}
        >
          <Typography variant="bodyStrong" color="secondary">
            {formatMessage('city.readMore')}
          </Typography>
        </Tappable>
      )}
    </Section>
  );
}
