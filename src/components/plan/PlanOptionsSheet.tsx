import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { PillButton } from '@/design-system/PillButton';
import { Sheet } from '@/design-system/Sheet';
import { SwitchRow } from '@/design-system/SwitchRow';
import {
  describeStartDate,
  describeStartPoint,
  describeStartTime,
  type PlanOptions,
} from '@/domain/planOptions';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { CalendarPicker } from './CalendarPicker';
import { StartPointPicker } from './StartPointPicker';
import { StartTimePicker } from './StartTimePicker';
import type { PlanForm } from './usePlanForm';
import { AMENITY_ICONS } from '../place/amenityIcons';

type PickerName = 'date' | 'time' | 'start';

type OptionRowsProps = { form: PlanForm; onOpenPicker: (name: PickerName) => void };

function OptionRows({ form, onOpenPicker }: OptionRowsProps): ReactNode {
  const { city, cityNow, options, changeOptions } = form;
  return (
    <View>
      <FlatRow
        icon="calendar"
        label={formatMessage('plan.options.date')}
        value={describeStartDate(options, cityNow)}
        onPress={() => onOpenPicker('date')}
      />
      <FlatRow
        icon="clock"
        label={formatMessage('plan.options.time')}
        description={formatMessage('plan.options.cityTime', { city: isolateText(city.name) })}
        value={describeStartTime(options, cityNow)}
        onPress={() => onOpenPicker('time')}
      />
      <FlatRow
        icon="map-pin"
        label={formatMessage('plan.options.start')}
        value={describeStartPoint(options.start)}
        onPress={() => onOpenPicker('start')}
      />
      <SwitchRow
        icon={AMENITY_ICONS.stepFree}
        label={formatMessage('common.amenities.stepFree')}
        description={formatMessage('plan.options.stepFreeHint')}
        isOn={options.isStepFree}
        onChange={(isStepFree) => changeOptions({ isStepFree })}
      />
    </View>
  );
}

type PlanOptionsSheetProps = {
  form: PlanForm;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: () => void;
};

/** A picker replaces the rows. Choosing a value, or closing the picker, returns to them. */
export function PlanOptionsSheet({
  form,
  isOpen,
  onClose,
  onSubmit,
}: PlanOptionsSheetProps): ReactNode {
  const { city, cityNow, options, selectedPlaces } = form;
  const [pickerName, setPickerName] = useState<PickerName | null>(null);

  function applyChoice(changes: Partial<PlanOptions>): void {
    form.changeOptions(changes);
    setPickerName(null);
  }

  return (
    <Sheet
      title={formatMessage(`plan.options.${pickerName ?? 'title'}`)}
      isOpen={isOpen}
      onClose={pickerName ? () => setPickerName(null) : onClose}
    >
      {pickerName === null && (
        <View className="gap-4">
          <OptionRows form={form} onOpenPicker={setPickerName} />
          <PillButton label={formatMessage('plan.options.submit')} onPress={onSubmit} />
        </View>
      )}
      {pickerName === 'date' && (
        <CalendarPicker
          today={cityNow.date}
          selectedDate={options.date}
          onSelect={(date) => applyChoice({ date })}
        />
      )}
      {pickerName === 'time' && (
        <StartTimePicker
          cityNow={cityNow}
          selectedTime={options}
          onSelect={(minute) => applyChoice({ minute })}
        />
      )}
      {pickerName === 'start' && (
        <StartPointPicker
          start={options.start}
          selectedPlaces={selectedPlaces}
          cityPlaces={city.places}
          onSelect={(start) => applyChoice({ start })}
        />
      )}
    </Sheet>
  );
}
