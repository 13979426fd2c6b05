import { Button, Text } from '@mantine/core';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/console/src/components/CardGrid';
import { LinkCard } from '@/console/src/components/LinkCard';
import { Panel } from '@/console/src/components/Page';
import { useHasPrintedLabels, useStoredState } from '@/console/src/hooks/useStoredState';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { hasRole } from '@/domain/roles';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';

/** People come before tools, so that the tool spreadsheet can name them as holders. */
const STEPS = [
  { name: 'people', path: '/people', icon: SECTION_ICONS.people },
  { name: 'tools', path: '/import', icon: SECTION_ICONS.import },
  { name: 'labels', path: '/labels', icon: SECTION_ICONS.labels },
  { name: 'warehouse', path: '/people', icon: SECTION_ICONS.tools },
] as const;

/** The first steps of a new company. It disappears when they are done. */
export function Checklist() {
  const { t } = useTranslation();
  const { id: companyId } = useCompany();
  const [isHidden, setIsHidden] = useStoredState(`${companyId}.isChecklistHidden`, false);
  const [hasPrintedLabels] = useHasPrintedLabels(companyId);
  const { isComplete } = useHistoryLoad();
  const completion = useRecordSelector((view) => ({
    people: view.listRecords('users').length > 1,
    tools: view.listRecords('tools').length > 0,
    labels: hasPrintedLabels || view.listRecords('transfers').length > 0,
    warehouse: view.queryRecords('users', 'status', 'active').some((user) => hasRole(user, 'warehouse')),
  }));
  const doneCount = STEPS.filter(({ name }) => completion[name]).length;
  // Transfers load last, and until then the labels step would look undone.
  if (!isComplete || isHidden || doneCount === STEPS.length) return null;
  return (
    <Panel
      title={t('console.checklist.title')}
      description={t('console.checklist.progress', { doneCount, total: STEPS.length })}
      actions={
        <Button variant="subtle" onClick={() => setIsHidden(true)}>
          {t('console.checklist.hide')}
        </Button>
      }
    >
      <CardGrid minWidth={360} spacing="xs">
        {STEPS.map(({ name, path, icon }) => (
          <LinkCard
            key={name}
            path={path}
            icon={completion[name] ? Check : icon}
            tone={completion[name] ? 'success' : 'brand'}
          >
            <Text fw={700}>{t(`console.checklist.${name}.title`)}</Text>
            <Text size="sm" c="dimmed">
              {t(completion[name] ? 'common.done' : `console.checklist.${name}.hint`)}
            </Text>
          </LinkCard>
        ))}
      </CardGrid>
    </Panel>
  );
}
