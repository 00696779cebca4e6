import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChatMessage, PlaceReference } from '@/database/chatRepository';
import { Icon } from '@/design-system/Icon';
import { Tappable } from '@/design-system/Tappable';
import { COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { splitTextLines } from '@/domain/textLines';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';

import { ReportButton } from '../report/ReportButton';

type AnswerTextProps = { text: string };

function AnswerText({ text }: AnswerTextProps): ReactNode {
  const alignment = getTextAlignment(text);
  return (
    <View accessible className="gap-1.5">
      {splitTextLines(text).map((line, lineIndex) => (
        <View
          key={lineIndex}
          className={`gap-2 ${alignment === 'start' ? 'flex-row' : 'flex-row-reverse'}`}
        >
          {line.isListItem && <Typography color="accent">•</Typography>}
          <Typography align={alignment} className="shrink">
            {line.text}
          </Typography>
        </View>
      ))}
    </View>
  );
}

type PlaceChipProps = { place: PlaceReference };

function PlaceChip({ place }: PlaceChipProps): ReactNode {
  return (
    <Tappable
      accessibilityLabel={place.name}
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-3xl bg-background px-4 py-2"
      onPress={() => router.navigate(`/place/${place.id}`)}
    >
      <Icon name="map-pin" size={15} color={COLORS.accent} />
      <Typography variant="caption" className="shrink">
        {place.name}
      </Typography>
    </Tappable>
  );
}

type AnswerBubbleProps = { answer: ChatMessage };

export function AnswerBubble({ answer }: AnswerBubbleProps): ReactNode {
  return (
    <View className="-me-3 flex-row items-end">
      <View className="shrink gap-2.5 rounded-card bg-control px-4 py-3">
        <AnswerText text={answer.text} />
        {answer.places.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {answer.places.map((place) => (
              <PlaceChip key={place.id} place={place} />
            ))}
          </View>
        )}
        <Typography variant="caption" color="secondary">
          {formatMessage('common.writtenByAi')}
        </Typography>
      </View>
      <ReportButton kind="answer" text={answer.text} />
    </View>
  );
}
