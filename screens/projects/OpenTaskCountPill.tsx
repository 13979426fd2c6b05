import { sumBy } from 'es-toolkit';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { countOpenTasks } from '@/domain/projects/taskRules';
import type { PlanSheet } from '@/domain/projects/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

export function OpenTaskCountPill({ sheets }: { sheets: readonly PlanSheet[] }) {
  const { t } = useTranslation();
  const count = useRecordSelector((view) => sumBy(sheets, (sheet) => countOpenTasks(view, sheet.id)));
  if (count === 0) return null;
  return <StatusPill tone="brand" icon={MapPin} label={t('projects.openTaskCount', { count })} />;
}
