import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/design-system/RoundButton';
import { Tappable } from '@/design-system/Tappable';
import { MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { listMonthWeeks } from '@/domain/calendar';
import { formatLongDate, formatMonth, formatWeekday, formatWeekdayInitial } from '@/domain/dates';
import { formatMessage } from '@/i18n/formatMessage';

const MAX_MONTH_OFFSET = 12;

type CalendarPickerProps = { today: Date; selectedDate: Date; onSelect: (date: Date) => void };

type DayCellProps = CalendarPickerProps & { date: Date };

function DayCell({ date, today, selectedDate, onSelect }: DayCellProps): ReactNode {
  const isSelected = isSameDay(date, selectedDate);
  const isToday = isSameDay(date, today);
  const isPast = date < today && !isToday;
  const unselectedColor = isPast ? 'outline' : 'primary';
  return (
    <Tappable
      accessibilityLabel={`${formatWeekday(date.getDay())} ${formatLongDate(date)}`}
      accessibilityState={{ selected: isSelected }}
      disabled={isPast}
      className={`h-11 w-11 items-center justify-center rounded-full border ${isSelected ? 'bg-accent' : 'bg-transparent'} ${isToday ? 'border-accent' : 'border-transparent'}`}
      onPress={() => onSelect(date)}
    >
      <Typography
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {date.getDate()}
      </Typography>
    </Tappable>
  );
}

/** One month at a time, from the month of `today` to the same month next year. */
export function CalendarPicker(props: CalendarPickerProps): ReactNode {
  const [monthOffset, setMonthOffset] = useState(
    differenceInCalendarMonths(props.selectedDate, props.today),
  );
  const month = addMonths(props.today, monthOffset);
  const weeks = listMonthWeeks(month);
  return (
    <View className="min-h-[356px]">
      <View className="flex-row items-center gap-2">
        <RoundButton
          variant="plain"
          icon="chevron-left"
          accessibilityLabel={formatMessage('plan.options.previousMonth')}
          isDisabled={monthOffset <= 0}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Typography
          accessibilityRole="header"
          accessibilityLiveRegion="polite"
          variant="heading"
          align="center"
          className="flex-1"
        >
          {formatMonth(month)}
        </Typography>
        <RoundButton
          variant="plain"
          icon="chevron-right"
          accessibilityLabel={formatMessage('plan.options.nextMonth')}
          isDisabled={monthOffset >= MAX_MONTH_OFFSET}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {weeks[0].map((date) => (
          <Typography
            key={date.getDay()}
            variant="caption"
            color="secondary"
            align="center"
            className="flex-1"
          >
            {formatWeekdayInitial(date)}
          </Typography>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="mt-0.5 flex-row">
          {week.map((date) => (
            <View key={date.getDay()} className="flex-1 items-center">
              {isSameMonth(date, month) && <DayCell {...props} date={date} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
