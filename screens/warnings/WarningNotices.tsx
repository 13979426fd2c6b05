import { uniq } from 'es-toolkit';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { isSingleTool } from '@/domain/pools/poolRecords';
import type { Tool } from '@/domain/tools/types';
import type { HandoverWarning } from '@/domain/warnings/types';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { formatNameList } from '@/lib/formatNameList';
import { formatWarningCause } from '@/lib/formatWarnings';

interface WarningNoticesProps {
  warnings: readonly HandoverWarning[];
  /** Set unless the notices are on the row of their tool. */
  namesTools?: boolean;
}

function formatToolLabel(tool: Tool): string {
  return isSingleTool(tool) ? `${tool.name} · ${tool.assetNo}` : tool.name;
}

export function WarningNotices({ warnings, namesTools }: WarningNoticesProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const texts = useRecordSelector((view) =>
    warnings.map(({ cause }) => formatWarningCause(t, view, user.id, cause)),
  );
  return warnings.map(({ id, cause, tools }, index) => (
    <Notice
      key={id}
      tone="warning"
      icon={cause.kind === 'card' ? IdCard : undefined}
      title={namesTools ? texts[index] : undefined}
      message={namesTools ? formatNameList(t, uniq(tools.map(formatToolLabel))) : texts[index]}
    />
  ));
}
