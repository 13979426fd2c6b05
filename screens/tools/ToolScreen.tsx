import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { OlderPageFooter } from '@/components/feedback/OlderPageFooter';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { PLACE_ICONS } from '@/components/theme/icons';
import { getFoundReportError } from '@/domain/condition/reportChecks';
import { getUnitPoolId } from '@/domain/pools/poolRecords';
import { getSurvivorId } from '@/domain/records/archivedRecords';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useToolHistory } from '@/hooks/data/useToolHistory';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import { useRestoredRecord } from '@/hooks/useRestoredRecord';
import { useServices } from '@/hooks/useServices';
import { ToolInspectionSection } from '@/screens/inspections/ToolInspectionSection';
import { ToolLoanActions } from '@/screens/loans/ToolLoanActions';
import { ToolRentalNotice } from '@/screens/rentals/ToolRentalNotice';
import { RepairCompletionButton } from '@/screens/repairs/RepairButtons';
import { ToolRepairSection, useRepairOffers } from '@/screens/repairs/ToolRepairSection';
import type { ScreenProps } from '@/screens/routes';
import { ToolTagSection } from '@/screens/tags/ToolTagSection';
import { ToolCustodyActions, useCustodyActions } from '@/screens/transfers/ToolCustodyActions';
import { ToolRequestNotices } from '@/screens/transfers/ToolRequestCard';
import { ToolHandoverNotice } from '@/screens/transfers/WaitingHandovers';

import { RecoveryButton } from './card/RecoveryButton';
import { ToolConditionActions } from './card/ToolConditionActions';
import { ToolDetailsCard } from './card/ToolDetailsCard';
import { ToolEventRow } from './card/ToolEventRow';
import { ToolMenu } from './card/ToolMenu';
import { ToolNotices } from './card/ToolNotices';
import { ToolSummary } from './card/ToolSummary';
import { RetiredLabelScreen } from './RetiredLabelScreen';

function HistoryFooter({ history }: { history: ReturnType<typeof useToolHistory> }) {
  const { t } = useTranslation();
  const pendingText = usePendingText(useHistoryLoad().status);
  const { events, hasOlderPage } = history;
  return (
    <>
      {events.length === 0 && (
        <AppText variant="caption">
          {hasOlderPage ? (pendingText ?? t('toolCard.noRecentHistory')) : t('toolCard.noHistory')}
        </AppText>
      )}
      <OlderPageFooter
        pager={history}
        label={t('toolCard.olderHistory')}
        failureMessage={t('toolCard.historyOffline')}
      />
    </>
  );
}

function ToolCard({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canEdit = useCanEditCatalog('updateTool');
  const canReinstate = useCanSubmit('reinstateTool');
  const history = useToolHistory(useServices().backend, tool.id);
  const custodyActions = useCustodyActions(tool);
  const { openRepair, isAtShop } = useRepairOffers(tool);
  const isRetired = tool.status === 'retired';

  function renderMainAction() {
    if (isRetired) return canReinstate && <RecoveryButton op="reinstateTool" tool={tool} />;
    if (!getFoundReportError(user, tool)) return <RecoveryButton op="reportFound" tool={tool} />;
    if (openRepair && isAtShop)
      return (
        <RepairCompletionButton
          tool={tool}
          repair={openRepair}
          icon={PLACE_ICONS.warehouse}
          label={t('repairs.takeBack')}
        />
      );
    return custodyActions.length > 0 && <ToolCustodyActions tool={tool} />;
  }

  return (
    <Screen
      title={tool.assetNo}
      subtitle={t('toolCard.title')}
      isScrollable={false}
      headerActions={
        <>
          {canEdit && !isRetired && (
            <IconButton
              variant="onBrand"
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditTool', { toolId: tool.id })}
            />
          )}
          <ToolMenu tool={tool} />
        </>
      }
      footer={renderMainAction()}
    >
      <CardList
        data={history.events}
        renderItem={({ item, index }) => (
          <ToolEventRow event={item} isLast={index === history.events.length - 1} />
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="md">
            <ToolRequestNotices tool={tool} />
            <ToolSummary tool={tool} />
            <ToolNotices tool={tool} events={history.events} />
            <ToolHandoverNotice tool={tool} />
            <ToolTagSection tool={tool} />
            {!!tool.rentalVendor && <ToolRentalNotice tool={tool} />}
            <ToolInspectionSection tool={tool} />
            <ToolLoanActions tool={tool} />
            <ToolConditionActions tool={tool} />
            <ToolRepairSection tool={tool} />
            <ToolDetailsCard tool={tool} />
            <Section title={t('toolCard.history')} />
          </Column>
        }
        ListFooterComponent={<HistoryFooter history={history} />}
      />
    </Screen>
  );
}

export function ToolScreen({ navigation, route }: ScreenProps<'Tool'>) {
  const { t } = useTranslation();
  const toolId = useRecordSelector((view) => getSurvivorId(view, route.params.toolId));
  const [tool, restoration] = useRestoredRecord('tools', toolId);
  const retiredLabel = useRecord('retiredLabels', toolId);
  const poolId = tool && getUnitPoolId(tool);
  // A unit's record stands for any of its pool's tools, so it has no card of its own.
  useFocusEffect(
    useCallback(() => {
      if (poolId) navigation.replace('Pool', { poolId });
    }, [navigation, poolId]),
  );
  if (poolId) return null;
  if (tool) return <ToolCard key={tool.id} tool={tool} />;
  if (retiredLabel) return <RetiredLabelScreen label={retiredLabel} restoration={restoration} />;
  return <MissingRecordScreen title={t('toolCard.title')} restoration={restoration} />;
}
