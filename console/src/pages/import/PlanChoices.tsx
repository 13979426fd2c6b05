import { Checkbox, NativeSelect, Paper, SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { PlanOptions } from '@/console/src/import/plan/importPlan';
import type { ImportPlan } from '@/console/src/import/plan/planImport';
import { ROOT_PLACE_TYPES, type RootPlaceType } from '@/domain/imports/importPlaces';

export type Choices = Omit<PlanOptions, 'locale'>;

interface PlanChoicesProps {
  recordType: ImportRecordType;
  plan: ImportPlan;
  choices: Choices;
  onChange(choices: Choices): void;
}

/** Asks what the file alone cannot tell. */
export function PlanChoices({ recordType, plan, choices, onChange }: PlanChoicesProps) {
  const { t } = useTranslation();
  const typeOptions = ROOT_PLACE_TYPES.map((value) => ({ value, label: t(`placeTypes.${value}`) }));
  const setPlaceType = (name: string, type: string) =>
    onChange({ ...choices, placeTypes: new Map(choices.placeTypes).set(name, type as RootPlaceType) });
  return (
    <>
      {plan.newRootPlaces.length > 0 && (
        <Panel
          title={t('console.import.newPlaces', { count: plan.newRootPlaces.length })}
          description={t('console.import.newPlacesHint')}
        >
          <SimpleGrid
            cols={{ base: 2, md: 4 }}
            verticalSpacing="xs"
            mah={180}
            style={{ overflowY: 'auto', alignItems: 'end' }}
          >
            {plan.newRootPlaces.map(({ name, type }) => (
              <NativeSelect
                key={name}
                label={name}
                data={typeOptions}
                value={type}
                onChange={(event) => setPlaceType(name, event.currentTarget.value)}
              />
            ))}
          </SimpleGrid>
        </Panel>
      )}
      {!!plan.nameMatchCount && (
        <Paper withBorder p="md">
          <Checkbox
            label={t('console.import.ignoreNameMatches', { count: plan.nameMatchCount })}
            description={t('console.import.ignoreNameMatchesHint')}
            checked={choices.ignoresNameMatches ?? false}
            onChange={(event) => onChange({ ...choices, ignoresNameMatches: event.currentTarget.checked })}
          />
        </Paper>
      )}
      {recordType === 'users' && (
        <Paper withBorder p="md">
          <Checkbox
            label={t('console.import.sendInvites')}
            description={t('console.import.sendInvitesHint')}
            checked={choices.sendsInvites ?? true}
            onChange={(event) => onChange({ ...choices, sendsInvites: event.currentTarget.checked })}
          />
        </Paper>
      )}
    </>
  );
}
