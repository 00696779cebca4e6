import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { FlatRow } from './FlatRow';
import type { IconName } from './Icon';

type SwitchRowProps = {
  label: string;
  icon: IconName;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, so the switch itself takes neither touches nor screen-reader focus. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <FlatRow
      {...rowProps}
      accessibilityRole="switch"
      accessibilityState={{ checked: isOn }}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch value={isOn} />
        </View>
      }
    />
  );
}
