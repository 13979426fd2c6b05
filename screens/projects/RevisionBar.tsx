import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/cards/DetailRow';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import { TONE_ICONS } from '@/components/theme/icons';
import { colors, tones } from '@/components/theme/tokens';
import type { EarlierRevision, PlanSheet } from '@/domain/projects/types';
import { formatRevision } from '@/lib/formatRevision';

const CURRENT_REVISION_ID = 'current';

interface RevisionBarProps {
  sheet: PlanSheet;
  /** Undefined while the current revision is shown. */
  shownRevision: EarlierRevision | undefined;
  onSelect(earlierImageUrl: string | null): void;
}

/** Names the revision on screen, and offers the others. */
export function RevisionBar({ sheet, shownRevision, onSelect }: RevisionBarProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasEarlierRevisions = sheet.earlierRevisions.length > 0;
  if (!sheet.revisionDate && !hasEarlierRevisions) return null;
  const earlierOptions = sheet.earlierRevisions.map((revision) => ({
    id: revision.imageUrl,
    label: formatRevision(t, revision),
    detail: t(revision.isWithdrawn ? 'plans.withdrawn' : 'plans.superseded'),
  }));
  return (
    <View style={shownRevision ? styles.earlier : styles.current}>
      <DetailRow
        icon={shownRevision ? TONE_ICONS.warning : Layers}
        label={t(shownRevision ? 'plans.notCurrent' : 'plans.current')}
        value={formatRevision(t, shownRevision ?? sheet)}
        onPress={hasEarlierRevisions ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && (
        <PickerSheet
          title={t('plans.revisions')}
          options={[
            { id: CURRENT_REVISION_ID, label: formatRevision(t, sheet), detail: t('plans.current') },
            ...earlierOptions.reverse(),
          ]}
          selectedId={shownRevision?.imageUrl ?? CURRENT_REVISION_ID}
          onSelect={(id) => onSelect(id === CURRENT_REVISION_ID ? null : id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  current: { backgroundColor: colors.card },
  earlier: { backgroundColor: tones.warning.fill },
});
