import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { PillButton } from '@/design-system/PillButton';
import { Sheet } from '@/design-system/Sheet';
import { describeRouteTotals, describeStraightLine } from '@/domain/routes';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';

import { StepList } from '../../directions/StepList';
import { SystemMapsButton } from '../../directions/SystemMapsButton';
import type { WalkLeg } from '../useWalkLegs';

type NextLegProps = { leg: WalkLeg };

/** The next stop, and a row that opens the directions to it. */
export function NextLeg({ leg: { from, to, route, hasFailed, retry } }: NextLegProps): ReactNode {
  const units = usePreferenceStore((preferences) => preferences.units);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FlatRow
        icon="flag"
        label={to.name}
        value={route ? describeRouteTotals(route, units) : undefined}
      />
      {route === null ? (
        <FlatRow
          icon="slash"
          label={formatMessage('directions.unavailable')}
          description={describeStraightLine(from, to, units)}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <FlatRow
          icon="corner-up-right"
          label={formatMessage(route ? 'walk.showSteps' : 'common.loading')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        title={formatMessage('walk.stepsTitle', { name: isolateText(to.name) })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {route && <StepList steps={route.steps} />}
        <View className="mt-3 gap-2">
          {(hasFailed || route === undefined) && (
            <PillButton
              icon="refresh-cw"
              label={formatMessage('common.retry')}
              isLoading={!hasFailed}
              onPress={retry}
            />
          )}
          <SystemMapsButton destination={to} />
        </View>
      </Sheet>
    </>
  );
}
