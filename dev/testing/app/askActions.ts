import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './renderApp';
import type { PhoneState, TestServices } from './testServices';
import { ROME } from '../../fakes/app/fixedRecords';

export const FAKE_ANSWER_TEXT = 'Try the café on the corner.';

/** Opens the Ask tab in Rome, with consent given unless `phoneState` says otherwise. */
export function renderAsk(phoneState: PhoneState = {}): Promise<TestServices> {
  return renderApp('/ask', {
    ...phoneState,
    preferences: { city: ROME, hasAiConsent: true, ...phoneState.preferences },
  });
}

export function typeQuestion(text: string): void {
  fireEvent.changeText(screen.getByPlaceholderText(/^Ask /), text);
}

export async function askQuestion(text = 'Where is good coffee?'): Promise<void> {
  typeQuestion(text);
  await pressControl('Send');
}
