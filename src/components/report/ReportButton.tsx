import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { RoundButton } from '@/design-system/RoundButton';
import { formatMessage } from '@/i18n/formatMessage';

import { type ReportedContent, ReportSheet } from './ReportSheet';

/** Reports generated text. The sheet mounts on demand, because a chat has one button per answer. */
export function ReportButton(content: ReportedContent): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <RoundButton
        variant="plain"
        icon="flag"
        accessibilityLabel={formatMessage(`report.titles.${content.kind}`)}
        onPress={openSheet}
      />
      {isSheetOpen && <ReportSheet {...content} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
