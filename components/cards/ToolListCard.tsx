import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import { useTranslation } from 'react-i18next';

import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { TOOL_STATUS_TONES } from '@/components/theme/toolStatusTones';
import { getToolLocationName } from '@/domain/custody/destinations';
import type { Tool, ToolStatus } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { ListCard, type ListCardProps } from './ListCard';
import { StatusPill } from './StatusPill';

export function ToolStatusPill({ status }: { status: ToolStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`toolStatuses.${status}`)}
      tone={TOOL_STATUS_TONES[status]}
      icon={TOOL_STATUS_ICONS[status]}
    />
  );
}

/** A tool in any list. It opens the Tool card. `pills` replaces the status but never the damage warning. */
export function ToolListCard({ tool, pills, ...cardProps }: { tool: Tool } & Partial<ListCardProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationName = useRecordSelector((view) => getToolLocationName(view, tool));
  const location =
    tool.status === 'in_transit' ? t('toolSummary.inTransitTo', { name: locationName }) : locationName;
  const showsStatus = pills === undefined;
  return (
    <ListCard
      testID={`tool-${tool.assetNo}`}
      icon={Drill}
      tone={TOOL_STATUS_TONES[tool.status]}
      title={tool.name}
      subtitle={[tool.assetNo, location].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Tool', { toolId: tool.id })}
      pills={
        <>
          {showsStatus ? <ToolStatusPill status={tool.status} /> : pills}
          {tool.isDamaged && !(showsStatus && tool.status === 'damaged') && (
            <ToolStatusPill status="damaged" />
          )}
          <UnsyncedMark collection="tools" id={tool.id} />
        </>
      }
      {...cardProps}
    />
  );
}
