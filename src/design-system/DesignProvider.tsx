import type { PropsWithChildren, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { PAPER_THEME } from './paperTheme';

type PaperIconProps = { name: string; color?: string; size: number };

function renderPaperIcon({ name, color, size }: PaperIconProps): ReactNode {
  return <Icon name={name as IconName} color={color} size={size} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

export function DesignProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
