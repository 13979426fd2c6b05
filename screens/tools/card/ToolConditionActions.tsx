import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { sizes } from '@/components/theme/tokens';
import { getRepairError } from '@/domain/condition/lifecycle';
import { getDamageReportError, getMissingReportError } from '@/domain/condition/reportChecks';
import { acceptsUserContent } from '@/domain/operations/defineOperation';
import { canSubmitOperation } from '@/domain/registry/operations';
import type { Tool } from '@/domain/tools/types';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { LifecycleNoteSheet } from '@/screens/tools/sheets/LifecycleSheets';

/** The reports and the repair that the user can submit for `tool`. */
export function ToolConditionActions({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const company = useCompany();
  const canReportMissing = useRecordSelector((view) => !getMissingReportError(view, user, tool));
  const [toolToRepair, setToolToRepair] = useSheetSubject<Tool>(
    (seenTool) =>
      seenTool.custodyOperationId === tool.custodyOperationId &&
      seenTool.damageReportCount === tool.damageReportCount,
  );
  const actions = (
    [
      {
        op: 'markRepaired',
        icon: Wrench,
        // Recording the outcome of an open repair replaces it.
        isAllowed: !getRepairError(tool) && !tool.repairId,
        onPress: () => setToolToRepair(tool),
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
        // This report needs a photo. Only a report from a count has none.
        isAllowed: canReportMissing && acceptsUserContent(company),
        onPress: () => navigation.navigate('ReportTool', { toolId: tool.id, status: 'missing' }),
      },
    ] as const
  ).filter((action) => action.isAllowed && canSubmitOperation(user, company, action.op));
  if (actions.length === 0) return null;
  return (
    <>
      <Grid minColumnWidth={sizes.column}>
        {actions.map(({ op, icon, onPress }) => (
          <Button
            key={op}
            variant={op === 'markRepaired' ? 'success' : 'secondary'}
            isCompact
            icon={icon}
            label={t(`operations.${op}`)}
            onPress={onPress}
          />
        ))}
      </Grid>
      {toolToRepair && (
        <LifecycleNoteSheet op="markRepaired" tool={tool} onClose={() => setToolToRepair(null)} />
      )}
    </>
  );
}
