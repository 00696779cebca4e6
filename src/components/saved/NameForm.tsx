import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { TextField } from '@/design-system/TextField';
import { MAX_COLLECTION_NAME_LENGTH } from '@/domain/collections';
import { formatMessage } from '@/i18n/formatMessage';

import type { NameFormState } from './useNameForm';

type NameFormProps = { form: NameFormState; submitLabel: string };

export function NameForm({ form, submitLabel }: NameFormProps): ReactNode {
  return (
    <View className="gap-4">
      <TextField
        autoFocus
        label={formatMessage('saved.name.label')}
        placeholder={formatMessage('saved.name.placeholder')}
        maxLength={MAX_COLLECTION_NAME_LENGTH}
        returnKeyType="done"
        value={form.name}
        errorMessage={form.errorMessage}
        onChangeText={form.changeName}
        onSubmitEditing={form.submitName}
      />
      <PillButton label={submitLabel} isLoading={form.isSaving} onPress={form.submitName} />
    </View>
  );
}
