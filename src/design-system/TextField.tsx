import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { isolateLeftToRight } from '@/i18n/bidirectionalText';

import { COLORS, TYPE_SCALE } from './tokens';
import { Typography } from './Typography';

type TextFieldProps = Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'multiline' | 'onSubmitEditing' | 'placeholder' | 'returnKeyType'
> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
};

const INPUT_STYLE = { backgroundColor: COLORS.control, fontSize: TYPE_SCALE.reading.fontSize };
const MULTILINE_STYLE = { minHeight: 112, maxHeight: 176, paddingTop: 12, paddingBottom: 12 };
const OUTLINE_STYLE = { borderRadius: 16 };

/** A labelled input with its error below it. With `maxLength` it shows a character counter. */
export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const { maxLength, multiline, value } = inputProps;
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-3">
        <Typography variant="captionStrong" color="secondary" className="flex-1">
          {label}
        </Typography>
        {maxLength !== undefined && (
          <Typography variant="caption" color={value.length < maxLength ? 'secondary' : 'accent'}>
            {isolateLeftToRight(`${value.length} / ${maxLength}`)}
          </Typography>
        )}
      </View>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(errorMessage)}
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.secondary}
        style={INPUT_STYLE}
        contentStyle={multiline && MULTILINE_STYLE}
        outlineStyle={OUTLINE_STYLE}
        {...inputProps}
      />
      {errorMessage ? (
        <Typography
          accessibilityRole="alert"
          accessibilityLiveRegion="polite"
          variant="caption"
          color="danger"
        >
          {errorMessage}
        </Typography>
      ) : null}
    </View>
  );
}
