import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Choice } from '@/components/forms/Choice';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { spacing } from '@/components/theme/tokens';
import type { DisplayStatus } from '@/domain/tools/types';

interface StatusFilterProps {
  statuses: readonly DisplayStatus[];
  value: DisplayStatus | null;
  onChange(status: DisplayStatus | null): void;
}

export function StatusFilter({ statuses, value, onChange }: StatusFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('tools.status')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Choice
        layout="chip"
        option={{ id: 'all', label: t('tools.allStatuses') }}
        isSelected={!value}
        onPress={() => onChange(null)}
      />
      {statuses.map((status) => (
        <Choice
          key={status}
          layout="chip"
          option={{ id: status, label: t(`toolStatuses.${status}`), icon: TOOL_STATUS_ICONS[status] }}
          isSelected={status === value}
          onPress={() => onChange(status === value ? null : status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
