import { StackActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { MenuRow, type MenuRowProps } from '@/components/cards/MenuRow';
import { IconButton } from '@/components/forms/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { POOL_ICON, TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { getRetireError } from '@/domain/condition/lifecycle';
import { getPoolJoinError } from '@/domain/pools/poolRecords';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import { useTagMenu } from '@/screens/tags/useTagMenu';
import { LabelSheet } from '@/screens/tools/sheets/LabelButton';
import { LifecycleNoteSheet } from '@/screens/tools/sheets/LifecycleSheets';

import { LinkedLabels } from './LinkedLabels';

/** The header button for a tool's rare actions. Where the label is the only one, it shows the label. */
export function ToolMenu({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRegister = useCanEditCatalog('registerTool');
  const canPool = useCanEditCatalog('createPool') && !getPoolJoinError(tool, null);
  const canRetire = useCanSubmit('retireTool') && !getRetireError(tool);
  const { tagRows, tagSheet } = useTagMenu(tool);
  const [openSheet, setOpenSheet] = useState<'menu' | 'label' | null>(null);
  const [retiredCustodyId, setRetiredCustodyId] = useSheetSubject<string>(
    (id) => id === tool.custodyOperationId,
  );
  const closeSheet = () => setOpenSheet(null);
  const labelRow = { icon: QrCode, label: t('toolLabels.title'), onPress: () => setOpenSheet('label') };
  const menuButton = {
    icon: Ellipsis,
    label: t('toolRecord.moreActions'),
    onPress: () => setOpenSheet('menu'),
  };
  const rows: MenuRowProps[] = compact([
    labelRow,
    canRegister && {
      icon: CopyPlus,
      label: t('toolForm.registerSame'),
      onPress: () => navigation.dispatch(StackActions.push('RegisterTool', { modelToolId: tool.id })),
    },
    canPool && {
      icon: POOL_ICON,
      label: t('operations.createPool'),
      onPress: () => navigation.navigate('EditPool', { toolId: tool.id }),
    },
    ...tagRows,
    canRetire && {
      icon: TOOL_STATUS_ICONS.retired,
      tone: 'danger' as const,
      label: t('operations.retireTool'),
      onPress: () => setRetiredCustodyId(tool.custodyOperationId),
    },
  ]);

  function selectRow(row: MenuRowProps): void {
    closeSheet();
    row.onPress();
  }

  return (
    <>
      <IconButton variant="onBrand" {...(rows.length > 1 ? menuButton : labelRow)} />
      {openSheet === 'menu' && (
        <Sheet title={tool.name} subtitle={tool.assetNo} onClose={closeSheet}>
          <RowGroup>
            {rows.map((row) => (
              <MenuRow key={row.label} {...row} onPress={() => selectRow(row)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'label' && (
        <LabelSheet record={tool} onClose={closeSheet}>
          <LinkedLabels tool={tool} />
        </LabelSheet>
      )}
      {retiredCustodyId !== null && (
        <LifecycleNoteSheet op="retireTool" tool={tool} onClose={() => setRetiredCustodyId(null)} />
      )}
      {tagSheet}
    </>
  );
}
