import { Stack, Switch } from '@mantine/core';
import { compact, union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { createEdit } from '@/domain/editedFields';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany } from '@/hooks/data/useRecords';

/** These come first, under the names by which offices know them. */
const NAMED_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
];

function formatTimeZone(locale: string, timeZone: string): string {
  const label = timeZone.replaceAll('_', ' ');
  if (!NAMED_TIME_ZONES.includes(timeZone)) return label;
  const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return `${label} (${parts.find(({ type }) => type === 'timeZoneName')?.value})`;
}

export function RemindersPanel() {
  const { t, i18n } = useTranslation();
  const company = useCompany();
  const [updateCompany] = useOperation('updateCompany');
  const options = { successText: t('console.common.saved') };
  const timeZones = union(
    compact([...NAMED_TIME_ZONES, company.timeZone]),
    Intl.supportedValuesOf('timeZone'),
  );
  return (
    <Panel title={t('reminders.title')} description={t('reminders.hint')}>
      <Stack>
        <SearchSelect
          label={t('fieldNames.timeZone')}
          data={timeZones.map((value) => ({ value, label: formatTimeZone(i18n.language, value) }))}
          value={company.timeZone}
          onChange={(timeZone) => timeZone && updateCompany(createEdit({ timeZone }, company), options)}
          maw={420}
        />
        <Switch
          size="md"
          label={t('fieldNames.smsNotificationsEnabled')}
          description={t('reminders.smsHint')}
          checked={company.smsNotificationsEnabled}
          onChange={(event) =>
            updateCompany({ smsNotificationsEnabled: event.currentTarget.checked }, options)
          }
        />
      </Stack>
    </Panel>
  );
}
