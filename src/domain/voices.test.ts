import { chooseVoice } from './voices';

function createVoice(identifier, language, quality = 'Default') {
  return { identifier, language, quality };
}

test('returns null when no voice speaks the language', () => {
  expect(chooseVoice([createVoice('english', 'en-US')], 'ar')).toBeNull();
});

test('prefers an enhanced voice', () => {
  expect(
    chooseVoice(
      [createVoice('compact', 'ar-001'), createVoice('enhanced', 'ar-001', 'Enhanced')],
      'ar',
    ),
  ).toBe('enhanced');
});

test.each(['en-us-x-iol-network', 'com.apple.speech.synthesis.voice.Bells'])(
  'avoids %s',
  (identifier) => {
    expect(
      chooseVoice(
        [createVoice(identifier, 'en-US', 'Enhanced'), createVoice('local', 'en-AU')],
        'en',
      ),
    ).toBe('local');
  },
);
