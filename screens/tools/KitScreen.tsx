import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { RecordHeading } from '@/components/layout/RecordHeading';
import { Column } from '@/components/layout/Stack';
import { getTransferError } from '@/domain/custody/custodyChecks';
import { listKitLocationNames } from '@/domain/kits/operations';
import { sortByText } from '@/domain/text';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecord, useRecordQuery, useRecordSelector } from '@/hooks/data/useRecords';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import type { ScreenProps } from '@/screens/routes';
import {
  describeLoadedList,
  SelectableToolsScreen,
} from '@/screens/transfers/selection/SelectableToolsScreen';

import { LinkedKitLabels } from './card/LinkedLabels';
import { LabelButton } from './sheets/LabelButton';

/** Says at a glance whether the kit is usable and in one place. */
function KitCondition({ kitId, tools }: { kitId: string; tools: readonly Tool[] }) {
  const { t } = useTranslation();
  const locationNames = useRecordSelector((view) => listKitLocationNames(view, kitId));
  const unusableCount = tools.filter((tool) => tool.isDamaged || tool.status === 'missing').length;
  const inTransitCount = tools.filter((tool) => tool.status === 'in_transit').length;
  const message = locationNames.join(' · ');
  if (unusableCount > 0)
    return <Notice tone="warning" title={t('kits.unusable', { count: unusableCount })} message={message} />;
  if (inTransitCount > 0)
    return <Notice tone="info" title={t('kits.inTransit', { count: inTransitCount })} message={message} />;
  if (locationNames.length > 1) return <Notice tone="warning" title={t('kits.split')} message={message} />;
  return <Notice tone="success" title={t('kits.complete')} message={message} />;
}

export function KitScreen({ navigation, route }: ScreenProps<'Kit'>) {
  const { t } = useTranslation();
  const { kitId } = route.params;
  const user = useCurrentUser();
  const canEdit = useCanEditCatalog('updateKit');
  const kit = useRecord('kits', kitId);
  const kitTools = useRecordQuery('tools', 'kitId', kitId);
  const tools = useMemo(() => sortByText(kitTools, (tool) => `${tool.name} ${tool.assetNo}`), [kitTools]);
  const canTransfer = useRecordSelector((view) =>
    tools.some((tool) => !getTransferError(view, user, tool, null)),
  );
  if (!kit) return <MissingRecordScreen title={t('kits.kit')} />;
  return (
    <SelectableToolsScreen
      title={t('kits.kit')}
      isScrollable={false}
      {...describeLoadedList(tools)}
      headerActions={
        <>
          <LabelButton record={kit}>
            <LinkedKitLabels kit={kit} />
          </LabelButton>
          {canEdit && (
            <IconButton
              variant="onBrand"
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditKit', { kitId })}
            />
          )}
        </>
      }
      footer={
        canTransfer && (
          <Button
            icon={ArrowRightLeft}
            label={t('kits.transfer')}
            onPress={() => navigation.navigate('Transfer', { toolIds: tools.map((tool) => tool.id) })}
          />
        )
      }
    >
      <CardList
        data={tools}
        renderItem={({ item }) => <ToolListCard tool={item} />}
        ListHeaderComponent={
          <Column>
            <RecordHeading title={kit.name} subtitle={t('tools.toolCount', { count: tools.length })} />
            {tools.length > 0 && <KitCondition kitId={kitId} tools={tools} />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon={BriefcaseBusiness} title={t('kits.empty')} message={t('kits.emptyHint')} />
        }
      />
    </SelectableToolsScreen>
  );
}
