import { Button, Stack } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { CardGrid } from '@/console/src/components/CardGrid';
import { Notice } from '@/console/src/components/Notice';
import { Panel } from '@/console/src/components/Page';
import { WarehouseRoleButton } from '@/console/src/custody/WarehouseRoleButton';
import { useDialog } from '@/console/src/hooks/useDialog';
import { ToolInspectionsPanel } from '@/console/src/pages/inspections/ToolInspectionsPanel';
import { ToolRepairsPanel } from '@/console/src/pages/repairs/ToolRepairsPanel';
import { FactList, RecordPage } from '@/console/src/records/RecordPage';
import { RecordRoute } from '@/console/src/records/RecordRoute';
import { isSingleTool } from '@/domain/pools/poolRecords';
import { formatMakeAndModel } from '@/domain/tools/ToolModelIndex';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useRecord } from '@/hooks/data/useRecords';

import { ToolHistoryPanel } from './ToolHistoryPanel';
import { ToolPicture } from './ToolPicture';
import { useCustodyFacts, useDetailFacts } from './useToolFacts';
import { useToolMenus } from './useToolMenus';

function ToolContent({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const { listToolMenu } = useToolMenus(openDialog);
  return (
    <RecordPage
      title={tool.name}
      description={compact([tool.assetNo, formatMakeAndModel(tool)]).join(' · ')}
      parentSection="tools"
      mainButton={<WarehouseRoleButton />}
      actions={listToolMenu(tool)}
      maxButtonCount={3}
      notices={
        <>
          {tool.isDamaged && isUnretired(tool) && <Notice tone="warning" text={t('toolCard.damagedTitle')} />}
          {!isSingleTool(tool) && <Notice tone="info" text={t('console.recordPage.unitHint')} />}
        </>
      }
      picture={<ToolPicture tool={tool} size={112} />}
      facts={useCustodyFacts(tool)}
    >
      <CardGrid minWidth={380} autoFlow="auto-fit" style={{ alignItems: 'start' }}>
        <Stack>
          <Panel title={t('toolCard.details')}>
            <FactList facts={useDetailFacts(tool)} />
          </Panel>
          <ToolRepairsPanel tool={tool} />
          <ToolInspectionsPanel tool={tool} />
        </Stack>
        <ToolHistoryPanel toolId={tool.id} />
      </CardGrid>
      {dialog}
    </RecordPage>
  );
}

/** A merged tool's history has gone to the tool that was kept. */
function RemovedToolContent({ id }: { id: string }) {
  const { t } = useTranslation();
  const merge = useRecord('removedRecords', id)?.merge;
  if (!merge) return <ToolHistoryPanel toolId={id} />;
  return (
    <Button component={Link} to={`/tools/${merge.survivorId}`} w="fit-content">
      {t('toolForm.openTool')}
    </Button>
  );
}

export function ToolPage() {
  return (
    <RecordRoute
      collection="tools"
      parentSection="tools"
      renderRemoved={(id) => <RemovedToolContent id={id} />}
    >
      {(tool) => <ToolContent tool={tool} />}
    </RecordRoute>
  );
}
