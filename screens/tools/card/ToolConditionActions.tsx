import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { getRepairError, getRetireError } from '@/domain/condition/lifecycle';
import { getDamageReportError, getMissingReportError } from '@/domain/condition/reportChecks';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { LifecycleNoteSheet } from '@/screens/tools/sheets/LifecycleSheets';
import { useCanEditCatalog } from '@/screens/tools/useCanEditCatalog';

/** The reports, the repair and the retirement that this user's role and the tool's status allow. */
export function ToolConditionActions({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canEdit = useCanEditCatalog();
  const canReportMissing = useRecordSelector((view) => !getMissingReportError(view, user, tool));
  const [sheetOp, setSheetOp] = useState<'markRepaired' | 'retireTool' | null>(null);
  const actions = (
    [
      {
        op: 'markRepaired',
        icon: Wrench,
        isAllowed: canEdit && !getRepairError(tool),
        onPress: () => setSheetOp('markRepaired'),
      },
      {
        op: 'reportDamaged',
        icon: TOOL_STATUS_ICONS.damaged,
        isAllowed: !getDamageReportError(user, tool),
        onPress: () => navigation.navigate('ReportTool', { toolId: tool.id, status: 'damaged' }),
      },
      {
        op: 'reportMissing',
        icon: TOOL_STATUS_ICONS.missing,
        isAllowed: canReportMissing,
        onPress: () => navigation.navigate('ReportTool', { toolId: tool.id, status: 'missing' }),
      },
      {
        op: 'retireTool',
        icon: TOOL_STATUS_ICONS.retired,
        isAllowed: canEdit && !getRetireError(tool),
        onPress: () => setSheetOp('retireTool'),
      },
    ] as const
  ).filter((action) => action.isAllowed);
  if (actions.length === 0) return null;
  return (
    <>
      <Grid>
        {actions.map(({ op, icon, onPress }) => (
          <Button
            key={op}
            variant={op === 'markRepaired' ? 'success' : 'secondary'}
            icon={icon}
            label={t(`operations.${op}`)}
            onPress={onPress}
          />
        ))}
      </Grid>
      {sheetOp && <LifecycleNoteSheet op={sheetOp} tool={tool} onClose={() => setSheetOp(null)} />}
    </>
  );
}
