import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/cards/StatTile';
import { Section } from '@/components/layout/Section';
import { Grid } from '@/components/layout/Stack';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { TOOL_STATUS_TONES } from '@/components/theme/toolStatusTones';
import { countToolsByStatus } from '@/domain/tools/homeSummary';
import { useRecordSelector } from '@/hooks/data/useRecords';

export function StatusCountsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusCounts = useRecordSelector(countToolsByStatus);
  if (statusCounts.every(({ toolCount }) => toolCount === 0)) return null;
  return (
    <Section title={t('home.toolsByStatus')}>
      <Grid minColumnWidth={100}>
        {statusCounts.map(({ status, toolCount }) => (
          <StatTile
            key={status}
            label={t(`toolStatuses.${status}`)}
            value={toolCount}
            icon={TOOL_STATUS_ICONS[status]}
            tone={toolCount > 0 ? TOOL_STATUS_TONES[status] : 'neutral'}
            onPress={() => navigation.navigate('ToolList', { status })}
          />
        ))}
      </Grid>
    </Section>
  );
}
