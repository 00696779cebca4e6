import type { ReactNode } from 'react';

import { MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import type { QuotaFeature } from '@/domain/quota';
import { useQuotaText } from '@/hooks/useQuotaText';

type QuotaCaptionProps = { feature: QuotaFeature };

/** Scales less than running text, because it is in a header that does not scroll. */
export function QuotaCaption({ feature }: QuotaCaptionProps): ReactNode {
  return (
    <Typography
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      variant="caption"
      color="secondary"
      className="min-h-5"
    >
      {useQuotaText(feature)}
    </Typography>
  );
}
