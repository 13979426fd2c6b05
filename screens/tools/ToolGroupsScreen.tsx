import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { Screen } from '@/components/layout/Screen';
import { SearchableList } from '@/components/layout/SearchableList';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import type { ScreenProps } from '@/screens/routes';

import { ToolGroupCard } from './list/ToolGroupCard';
import { TOOL_GROUPINGS, type ToolGroup } from './list/toolGroups';

function getSearchText({ name, detail }: ToolGroup): string {
  return `${name}\n${detail}`;
}

export function ToolGroupsScreen({ navigation, route }: ScreenProps<'ToolGroups'>) {
  const { t } = useTranslation();
  const { groupBy } = route.params;
  const { icon, listGroups } = TOOL_GROUPINGS[groupBy];
  const canCreateKit = useCanEditCatalog('createKit') && groupBy === 'kits';
  const groups = useRecordSelector(useCallback((view) => listGroups(view, t), [listGroups, t]));
  return (
    <Screen
      title={t(`tools.groups.${groupBy}.title`)}
      subtitle={t(`tools.groups.${groupBy}.subtitle`)}
      isScrollable={groups.length === 0}
      footer={
        canCreateKit && (
          <Button icon={Plus} label={t('kits.new')} onPress={() => navigation.navigate('EditKit')} />
        )
      }
    >
      {groups.length > 0 ? (
        <SearchableList
          rows={groups}
          getSearchText={getSearchText}
          renderRow={(group) => <ToolGroupCard group={group} />}
        />
      ) : (
        <EmptyState
          icon={icon}
          title={t(`tools.groups.${groupBy}.empty`)}
          message={t(`tools.groups.${groupBy}.emptyHint`)}
        />
      )}
    </Screen>
  );
}
