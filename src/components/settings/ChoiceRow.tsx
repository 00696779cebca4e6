import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { type IconName } from '@/design-system/Icon';
import { SelectionRow } from '@/design-system/SelectionRow';
import { Sheet } from '@/design-system/Sheet';
import { Typography } from '@/design-system/Typography';

type ChoiceRowProps<Value> = {
  icon: IconName;
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** Shown in the sheet, under the options. */
  notice?: string;
  onChange: (value: Value) => void;
};

/** A row that shows the current value of a setting, and opens a sheet of its options. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  notice,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    if (newValue !== value) onChange(newValue);
  }

  return (
    <>
      <FlatRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View accessibilityRole="radiogroup">
          {options.map((option) => (
            <SelectionRow
              key={option.value}
              label={option.label}

              accessibilityRole="radio"
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
        {notice ? (
          <Typography variant="caption" color="secondary" className="mt-2">
            {notice}
          </Typography>
        ) : null}
      </Sheet>
    </>
  );
}
