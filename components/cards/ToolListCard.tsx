import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { TOOL_STATUS_TONES } from '@/components/theme/toolStatusTones';
import { getToolLocationName } from '@/domain/custody/destinations';
import type { RecordReader } from '@/domain/records/types';
import type { ToolScope } from '@/domain/tools/toolScope';
import { getDisplayStatus, isOnRent } from '@/domain/tools/toolStatus';
import type { DisplayStatus, Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { ToolDuePill } from './DuePill';
import { ListCard, type ListCardProps } from './ListCard';
import { RentalPill } from './RentalPill';
import { useSelectableRow } from './selectableRows';
import { StatusPill } from './StatusPill';
import { ToolThumbnail } from './ToolThumbnail';

export function ToolStatusPill({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`toolStatuses.${status}`)}
      tone={TOOL_STATUS_TONES[status]}
      icon={TOOL_STATUS_ICONS[status]}
    />
  );
}

interface ToolListCardProps extends Partial<ListCardProps> {
  tool: Tool;
  /** The person, place or model that the list is named after, which the row does not repeat. */
  scope?: ToolScope;
  /** The status that goes without saying in this list. */
  usualStatus?: DisplayStatus | null;
  /** How many interchangeable units like `tool` the row selects. */
  unitCount?: number;
}

function getLocationInScope(reader: RecordReader, tool: Tool, { holderUserId, placeId }: ToolScope): string {
  if (!placeId || tool.pendingLineId)
    return getToolLocationName(
      reader,
      tool.holderUserId === holderUserId ? { ...tool, holderUserId: null } : tool,
    );
  const areaName = tool.expectedPlaceId !== placeId && reader.getRecord('places', tool.expectedPlaceId)?.name;
  return compact([reader.getRecord('users', tool.holderUserId)?.displayName, areaName]).join(', ');
}

/** A tool in any list. It opens the Tool card. `pills` replaces the status but never the damage warning. */
export function ToolListCard({
  tool,
  scope = {},
  usualStatus,
  unitCount = 1,
  pills,
  ...cardProps
}: ToolListCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationName = useRecordSelector((view) => getLocationInScope(view, tool, scope));
  const location =
    tool.status === 'in_transit' ? t('toolSummary.inTransitTo', { name: locationName }) : locationName;
  const selectionProps = useSelectableRow(() => Array<Tool>(unitCount).fill(tool));
  const status = useRecordSelector((view) => getDisplayStatus(view, tool));
  const showsStatus = pills === undefined && status !== usualStatus;
  return (
    <ListCard
      testID={`tool-${tool.assetNo}`}
      leading={<ToolThumbnail tool={tool} tone={cardProps.tone} />}
      title={scope.modelId ? tool.assetNo : tool.name}
      subtitle={compact([!scope.modelId && tool.assetNo, location]).join(' · ')}
      onPress={() => navigation.navigate('Tool', { toolId: tool.id })}
      pills={
        <>
          {showsStatus ? <ToolStatusPill status={status} /> : pills}
          {tool.isDamaged && !(pills === undefined && status === 'damaged') && (
            <ToolStatusPill status="damaged" />
          )}
          {isOnRent(tool) && <RentalPill offRentDate={tool.offRentDate} />}
          <ToolDuePill tool={tool} />
          <UnsyncedMark collection="tools" id={tool.id} />
        </>
      }
      {...cardProps}
      {...selectionProps}
    />
  );
}
