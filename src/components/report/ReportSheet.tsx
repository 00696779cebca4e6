import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { SelectionRow } from '@/design-system/SelectionRow';
import { Sheet } from '@/design-system/Sheet';
import { Typography } from '@/design-system/Typography';
import { formatMessage, getLanguage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { showSnackbar } from '@/store/snackbarStore';
import { MAX_REPORTED_TEXT_LENGTH } from '@contract/limits';
import type { Report } from '@contract/reports';

import { describeRequestFailure } from '../feedback/RequestFailure';

const REASONS: Report['reason'][] = ['incorrect', 'offensive', 'other'];

export type ReportedContent = Pick<Report, 'kind' | 'text' | 'placeId'>;

type ReportSheetProps = ReportedContent & { onClose: () => void };

export function ReportSheet({ kind, text, placeId, onClose }: ReportSheetProps): ReactNode {
  const { guideApi } = useServices();
  const [selectedReason, setSelectedReason] = useState(REASONS[0]);
  const report = useMutation({
    mutationFn: () =>
      guideApi.sendReport({
        kind,
        placeId,
        text: text.slice(0, MAX_REPORTED_TEXT_LENGTH),
        reason: selectedReason,
        lang: getLanguage(),
      }),
    onSuccess() {
      onClose();
      showSnackbar(formatMessage('report.sent'));
    },
  });
  return (
    <Sheet isOpen title={formatMessage(`report.titles.${kind}`)} onClose={onClose}>
      <Typography color="secondary">{formatMessage('report.help')}</Typography>
      <View accessibilityRole="radiogroup" className="my-3">
        {REASONS.map((reason) => (
          <SelectionRow
            key={reason}
            accessibilityRole="radio"
            isSelected={reason === selectedReason}
            label={formatMessage(`report.reasons.${reason}`)}

            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      {report.isError && (
        <View accessible accessibilityRole="alert" className="mb-3">
          <Typography variant="bodyStrong" color="danger">
            {formatMessage('common.failure.offline')}
          </Typography>
          <Typography variant="caption" color="secondary">
            {describeRequestFailure(report.error)}
          </Typography>
        </View>
      )}
      <PillButton
        label={formatMessage(report.isError ? 'common.retry' : 'report.send')}
        isLoading={report.isPending}
        onPress={report.mutate}
      />
    </Sheet>
  );
}
