import type { ReactNode } from 'react';

import { Typography } from '@/design-system/Typography';
import type { QuotaFeature } from '@/domain/quota';
import { useQuotaText } from '@/hooks/useQuotaText';

type QuotaCaptionProps = { feature: QuotaFeature };

export function QuotaCaption({ feature }: QuotaCaptionProps): ReactNode {
  return (
    <Typography variant="caption" color="secondary" className="min-h-5">
      {useQuotaText(feature)}
    </Typography>
  );
}
