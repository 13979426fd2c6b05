import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { ToolSearchList } from '@/components/cards/ToolSearchList';
import { Button } from '@/components/forms/Button';
import { SearchField } from '@/components/forms/SearchField';
import { colors, spacing } from '@/components/theme/tokens';
import type { Tool } from '@/domain/tools/types';

import { Sheet } from './Sheet';

interface ToolPickerProps {
  /** Limits the tools on offer. Must keep its identity between renders. */
  isIncluded?(tool: Tool): boolean;
  /** These tools show a check mark. In a sheet, it makes a multiple choice that stays open until Done. */
  selectedIds?: readonly string[];
  onSelect(tool: Tool): void;
}

/** A search field above the matching tools. It fills its parent. */
export function ToolPicker({ isIncluded, selectedIds, onSelect }: ToolPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderTool(tool: Tool, tools: Tool[]) {
    const isSelected = tools.some(({ id }) => selectedIds?.includes(id));
    return (
      <ToolGroupRow
        tool={tool}
        quantity={tools.length}
        isSelected={isSelected}
        trailing={
          isSelected && (
            <Check
              role="img"
              aria-label={t('tools.selected')}
              size={22}
              strokeWidth={3}
              color={colors.brand}
            />
          )
        }
        onPress={() => onSelect(tool)}
      />
    );
  }

  return (
    <>
      <View style={styles.gutter}>
        <SearchField value={query} placeholder={t('tools.searchPlaceholder')} onChange={setQuery} />
      </View>
      <ToolSearchList query={query} isIncluded={isIncluded} renderTool={renderTool} />
    </>
  );
}

/** Picks tools by search. For a single choice, `onSelect` runs after `onClose`. */
export function ToolPickerSheet({
  title,
  onSelect,
  onClose,
  ...pickerProps
}: ToolPickerProps & { title: string; onClose(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMultipleChoice = pickerProps.selectedIds !== undefined;

  function selectTool(tool: Tool): void {
    if (!isMultipleChoice) onClose();
    onSelect(tool);
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <ToolPicker {...pickerProps} onSelect={selectTool} />
      {isMultipleChoice && (
        <View style={[styles.gutter, styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
          <Button label={t('common.done')} onPress={onClose} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
