import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import IdCard from 'lucide-react-native/icons/id-card';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/cards/Card';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { Section } from '@/components/layout/Section';
import { groupUnits } from '@/domain/pools/unitGroups';
import { listRecentlyMovedTools } from '@/domain/tools/homeSummary';
import { listUserTools } from '@/domain/tools/toolScope';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

export function MyToolsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const tools = useRecordSelector(useCallback((view) => listUserTools(view, user.id), [user.id]));
  const quantities = useMemo(
    () => new Map(groupUnits(tools).map((row) => [row.tool, row.tools.length])),
    [tools],
  );
  const shownTools = useMemo(() => listRecentlyMovedTools(Array.from(quantities.keys())), [quantities]);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('ToolList', { holderUserId: user.id }),
  };
  const selectAction = {
    label: t('toolSelection.select'),
    onPress: () => navigation.navigate('ToolList', { holderUserId: user.id, startsSelecting: true }),
  };
  return (
    <Section
      title={t('home.myTools')}
      count={tools.length}
      action={quantities.size > shownTools.length ? seeAllAction : tools.length > 1 && selectAction}
    >
      {shownTools.map((tool) => (
        <ToolGroupRow
          key={tool.id}
          tool={tool}
          quantity={quantities.get(tool) ?? 1}
          scope={{ holderUserId: user.id }}
          usualStatus="in_use"
        />
      ))}
      {tools.length === 0 && (
        <Card isPadded={false}>
          <EmptyState icon={Drill} title={t('home.noTools')} message={t('home.noToolsHint')} />
        </Card>
      )}
      <Button
        variant="secondary"
        icon={IdCard}
        label={t('home.myBadge')}
        onPress={() => navigation.navigate('Badge')}
      />
    </Section>
  );
}
