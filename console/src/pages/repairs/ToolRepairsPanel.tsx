import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { listToolRepairs } from '@/domain/repairs/repairRecords';
import type { Repair } from '@/domain/repairs/types';
import type { Tool } from '@/domain/tools/types';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useCompany, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useRentalSummary } from '@/hooks/data/useRentals';
import { formatMoney } from '@/lib/formatMoney';
import { formatRepairDetails, formatRepairOutcome, formatRepairTotal } from '@/lib/formatRepairs';

import { RepairEditDialog } from './RepairDialogs';
import { useRentalActions, useRepairActions } from './toolActions';

function renderButtons(actions: RowAction[]) {
  return actions.map(({ label, icon: Icon, onSelect }) => (
    <Button key={label} variant="default" leftSection={<Icon size={16} />} onClick={onSelect}>
      {label}
    </Button>
  ));
}

function RepairEntry({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const company = useCompany();
  const shop = useRecord('places', repair.shopId);
  const [dialog, openDialog] = useDialog();
  const title = t('operations.updateRepair');
  const details = formatRepairDetails(t, repair, company);
  return (
    <Group wrap="nowrap">
      <Text component="div" size="sm" flex={1} miw={0} style={{ overflowWrap: 'anywhere' }}>
        <Text inherit fw={600}>
          {compact([formatRepairOutcome(t, repair), shop?.name]).join(' · ')}
        </Text>
        <Text inherit c="dimmed">
          {details}
        </Text>
        {repair.note}
      </Text>
      {repair.costCents !== null && (
        <Text fw={600}>{formatMoney(t, repair.costCents, company.currency)}</Text>
      )}
      <ActionIcon
        variant="subtle"
        size={40}
        aria-label={`${title}: ${details}`}
        onClick={() => openDialog((props) => <RepairEditDialog title={title} repair={repair} {...props} />)}
      >
        <Pencil size={18} />
      </ActionIcon>
      {dialog}
    </Group>
  );
}

/** A tool's rental, and its repairs with their total beside its price. Each panel is absent when it would be empty. */
export function ToolRepairsPanel({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const company = useCompany();
  const [dialog, openDialog] = useDialog();
  const repairs = useRecordSelector((view) => listToolRepairs(view, tool.id));
  const priceCents = useRecord('toolPurchases', tool.id)?.costCents;
  const pendingText = usePendingText(useHistoryLoad().status);
  const rental = useRentalSummary(tool);
  const repairActions = useRepairActions(openDialog)(tool);
  const rentalActions = useRentalActions(openDialog)(tool);
  const price =
    priceCents && t('repairs.purchasePrice', { amount: formatMoney(t, priceCents, company.currency) });
  return (
    <>
      {tool.rentalVendor && (
        <Panel title={rental.title} description={rental.detail} actions={renderButtons(rentalActions)} />
      )}
      {repairs.length + repairActions.length > 0 && (
        <Panel
          title={t('repairs.title')}
          description={pendingText ?? compact([formatRepairTotal(t, repairs, company), price]).join(' · ')}
          actions={renderButtons(repairActions)}
        >
          {repairs.map((repair) => (
            <RepairEntry key={repair.id} repair={repair} />
          ))}
        </Panel>
      )}
      {dialog}
    </>
  );
}
