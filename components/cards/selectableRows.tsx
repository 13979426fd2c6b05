import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { createContext, use } from 'react';

import { colors } from '@/components/theme/tokens';
import type { Tool } from '@/domain/tools/types';

import type { ListCardProps } from './ListCard';

export interface RowSelection {
  areSelected(tools: readonly Tool[]): boolean;
  setSelected(tools: readonly Tool[], isSelected: boolean): void;
}

/** Null unless the surrounding list is in select mode. */
export const RowSelectionContext = createContext<RowSelection | null>(null);

/** In select mode, returns the props that make a whole `ListCard` the checkbox for the tools that it stands for. */
export function useSelectableRow(listTools: () => readonly Tool[]): Partial<ListCardProps> {
  const selection = use(RowSelectionContext);
  if (!selection) return {};
  const tools = listTools();
  const isSelected = selection.areSelected(tools);
  return {
    isSelected,
    checkbox: isSelected ? (
      <SquareCheck size={30} color={colors.onBrand} fill={colors.brand} />
    ) : (
      <Square size={30} strokeWidth={1.5} color={colors.secondaryText} />
    ),
    onPress: () => selection.setSelected(tools, !isSelected),
  };
}
