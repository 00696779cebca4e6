import type { IconName } from '@/design-system/Icon';
import { formatMessage } from '@/i18n/formatMessage';

type ItemMove = { name: string; label: string; icon: IconName; toIndex: number };

/** The alternatives to dragging that apply to the item at `index`. */
export function listItemMoves(index: number, itemCount: number): ItemMove[] {
  const moves = [
    { name: 'moveToTop', icon: 'chevrons-up', toIndex: 0, isAvailable: index > 1 },
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1, isAvailable: index > 0 },
    {
      name: 'moveDown',
      icon: 'arrow-down',
      toIndex: index + 1,
      isAvailable: index < itemCount - 1,
    },
  ] as const;
  return moves
    .filter(({ isAvailable }) => isAvailable)
    .map((move) => ({ ...move, label: formatMessage(`saved.item.${move.name}`) }));
}
