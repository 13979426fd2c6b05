import { Stack, Tabs, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

export interface RecordTab {
  /** The value of the URL parameter `tab`. */
  name: string;
  label: string;
  count?: number;
  /** Leaves the tab out while `count` is 0, unless it is open. */
  isOptional?: boolean;
  content: ReactNode;
}

/** Mounts only the open tab, so that a page reads no history or costs until they are asked for. */
export function RecordTabs({ tabs: allTabs }: { tabs: (RecordTab | false)[] }) {
  const { t } = useTranslation();
  const [searchParams, setSearchParams] = useSearchParams();
  const tabName = searchParams.get('tab');
  const tabs = compact(allTabs).filter(
    ({ name, count, isOptional }) => !isOptional || count || name === tabName,
  );
  const openTab = tabs.find(({ name }) => name === tabName) ?? tabs[0];
  if (!openTab) return null;
  return (
    <Tabs
      value={openTab.name}
      // The search, order and dates of the previous tab are dropped.
      onChange={(tab) => tab && tab !== openTab.name && setSearchParams({ tab }, { replace: true })}
      display="flex"
      flex="1 0 auto"
      style={{ flexDirection: 'column' }}
    >
      <Tabs.List mt={-6} mb="sm">
        {tabs.map(({ name, label, count }) => (
          <Tabs.Tab key={name} value={name} fw={600} h={44}>
            {label}
            {count !== undefined && (
              <Text span inherit c="dimmed" fw={400}>
                {' '}
                {t('console.common.number', { value: count })}
              </Text>
            )}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel key={openTab.name} value={openTab.name} display="flex" flex="1 0 auto">
        <Stack flex={1} miw={0}>
          {openTab.content}
        </Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
