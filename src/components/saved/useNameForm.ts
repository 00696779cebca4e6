import { useState } from 'react';

import type { LocalDatabase } from '@/database/localDatabase';
import { describeNameProblem, type NameProblem, normalizeName } from '@/domain/collections';
import { useLocalMutation } from '@/hooks/localData';

type NameFormOptions = {
  initialName?: string;
  writeName: (database: LocalDatabase, name: string) => Promise<NameProblem | null>;
  onSaved: (name: string) => void;
};

export type NameFormState = {
  name: string;
  errorMessage: string | undefined;
  isSaving: boolean;
  changeName: (name: string) => void;
  submitName: () => void;
};

/** Call it outside the sheet that shows the form, so that dismissing the sheet keeps the typed name. */
export function useNameForm({
  initialName = '',
  writeName,
  onSaved,
}: NameFormOptions): NameFormState {
  const [draft, setDraft] = useState<string | null>(null);
  const { data: problem, isPending, mutate, reset } = useLocalMutation(writeName);
  const name = draft ?? initialName;
  return {
    name,
    errorMessage: problem ? describeNameProblem(problem) : undefined,
    isSaving: isPending,
    changeName(typedName) {
      setDraft(typedName);
      if (problem) reset();
    },
    submitName() {
      if (isPending) return;
      mutate(name, {
        onSuccess(newProblem) {
          if (newProblem) return;
          setDraft(null);
          onSaved(normalizeName(name));
        },
      });
    },
  };
}
