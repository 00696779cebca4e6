import type { ReactNode } from 'react';
import { I18nManager, TextInput, View } from 'react-native';

import { RoundButton } from '@/design-system/RoundButton';
import { COLORS, MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { isolateLeftToRight } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { setQuestionDraft, useDraftStore } from '@/store/draftStore';
import { MAX_QUESTION_LENGTH } from '@contract/limits';

import { StarterChips } from './StarterChips';

type CharacterCounterProps = { length: number };

function CharacterCounter({ length }: CharacterCounterProps): ReactNode {
  return (
    <Typography
      accessibilityLabel={formatMessage('ask.characterCount', {
        current: length,
        total: MAX_QUESTION_LENGTH,
      })}
      variant="caption"
      color={length < MAX_QUESTION_LENGTH ? 'secondary' : 'danger'}
      align="end"
      className="px-margin"
    >
      {isolateLeftToRight(`${length} / ${MAX_QUESTION_LENGTH}`)}
    </Typography>
  );
}

type ComposerProps = {
  draftKey: string;
  isAboutPlace: boolean;
  canSend: boolean;
  onSend: (text: string) => void;
};

export function Composer({ draftKey, isAboutPlace, canSend, onSend }: ComposerProps): ReactNode {
  const draft = useDraftStore(({ questionDrafts }) => questionDrafts[draftKey] ?? '');
  const question = draft.trim();
  const placeholder = formatMessage(isAboutPlace ? 'ask.placePlaceholder' : 'ask.placeholder');
  return (
    <View className="gap-2 py-2">
      {draft ? (
        <CharacterCounter length={draft.length} />
      ) : (
        <StarterChips isAboutPlace={isAboutPlace} isDisabled={!canSend} onSelect={onSend} />
      )}
      <View className="flex-row items-end gap-2.5 px-margin">
        <TextInput
          multiline
          value={draft}
          maxLength={MAX_QUESTION_LENGTH}
          accessibilityLabel={placeholder}
          placeholder={placeholder}
          placeholderTextColor={COLORS.secondary}
          cursorColor={COLORS.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          onChangeText={(text) => setQuestionDraft(draftKey, text)}
          className="max-h-28 min-h-12 flex-1 rounded-3xl bg-control px-4 py-3 font-regular text-body text-primary"
          // Unlike `Text`, `TextInput` does not mirror its alignment.
          style={{ textAlign: I18nManager.isRTL ? 'right' : 'left' }}
        />
        <View className="pb-0.5">
          <RoundButton
            variant="accent"
            icon="arrow-up"
            accessibilityLabel={formatMessage('ask.send')}
            isDisabled={!canSend || !question}
            onPress={() => onSend(question)}
          />
        </View>
      </View>
    </View>
  );
}
