import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { Section } from '@/components/layout/Section';
import { INSPECTION_STATUS_TONES } from '@/components/theme/inspectionTones';
import { getUnusableToolError } from '@/domain/custody/custodyChecks';
import {
  getInspectionStatus,
  listToolInspections,
  type ToolInspection,
} from '@/domain/inspections/dueInspections';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatScheduleSummary } from '@/lib/formatInspections';

import { InspectionPill } from './InspectionPill';
import { InspectToolsButton } from './InspectToolsButton';

export function ScheduleCard({ inspection, onPress }: { inspection: ToolInspection; onPress?(): void }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListCard
      testID="tool-schedule"
      icon={ClipboardCheck}
      tone={INSPECTION_STATUS_TONES[getInspectionStatus(inspection, today)]}
      title={inspection.schedule.name}
      subtitle={formatScheduleSummary(t, inspection)}
      pills={<InspectionPill inspection={inspection} />}
      onPress={onPress}
    />
  );
}

/** The Tool card's schedules. Renders nothing for a tool without schedules and results. */
export function ToolInspectionSection({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inspections = useRecordSelector((view) => listToolInspections(view, tool));
  if (inspections.length + tool.inspectionStates.length === 0) return null;
  const openResults = () => navigation.navigate('ToolInspections', { toolId: tool.id });
  return (
    <Section
      title={t('inspections.title')}
      action={{ label: t('inspections.showResults'), onPress: openResults }}
    >
      {inspections.map((inspection) => (
        <ScheduleCard key={inspection.schedule.id} inspection={inspection} onPress={openResults} />
      ))}
      {inspections.length > 0 && !getUnusableToolError(tool) && (
        <InspectToolsButton variant="secondary" toolId={tool.id} />
      )}
    </Section>
  );
}
