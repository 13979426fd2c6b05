import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { getRepairError, getRetireError } from '@/domain/condition/lifecycle';
import { getDamageReportError, getMissingReportError } from '@/domain/condition/reportChecks';
import { acceptsUserContent } from '@/domain/operations/defineOperation';
import { canSubmitOperation } from '@/domain/registry/operations';
import type { Tool } from '@/domain/tools/types';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { LifecycleNoteSheet } from '@/screens/tools/sheets/LifecycleSheets';

/** The reports, the repair and the retirement that the user can submit for `tool`. */
export function ToolConditionActions({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const company = useCompany();
  const canReportMissing = useRecordSelector((view) => !getMissingReportError(view, user, tool));
  const { custodyOperationId } = tool;
  const [sheet, setSheet] = useSheetSubject<{
    op: 'markRepaired' | 'retireTool';
    custodyOperationId: string;
  }>((subject) => subject.custodyOperationId === custodyOperationId);
  const actions = (
    [
      {
        op: 'markRepaired',
        icon: Wrench,
        isAllowed: !getRepairError(tool),
        onPress: () => setSheet({ op: 'markRepaired', custodyOperationId }),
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
      {
        op: 'retireTool',
        icon: TOOL_STATUS_ICONS.retired,
        isAllowed: !getRetireError(tool),
        onPress: () => setSheet({ op: 'retireTool', custodyOperationId }),
      },
    ] as const
  ).filter((action) => action.isAllowed && canSubmitOperation(user, company, action.op));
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
      {sheet && <LifecycleNoteSheet op={sheet.op} tool={tool} onClose={() => setSheet(null)} />}
    </>
  );
}
