import { AppShell, Burger, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

import { colors, sizes } from '@/components/theme/tokens';
import { GlobalSearch } from '@/console/src/search/GlobalSearch';
import { SearchIndexPreloader } from '@/console/src/search/SearchIndexPreloader';
import { LOGO_URL } from '@/console/src/theme/logoUrl';
import { useCompany, useCurrentUser } from '@/hooks/data/useRecords';

import { CompanyDeletionBanner } from './CompanyDeletionBanner';
import { PageOutlet } from './PageOutlet';
import { SectionLinks } from './SectionLinks';
import { SignOutButton } from './SignOutButton';
import { SyncButton } from './SyncButton';
import { UpdateBanner } from './UpdateBanner';

const NAVIGATION_WIDTH = 216;

/** Reads neither the location nor the sync status, so that their changes render only the parts that do. */
export function Shell() {
  const { t } = useTranslation();
  const company = useCompany();
  const user = useCurrentUser();
  const [isMenuOpen, menu] = useDisclosure();

  return (
    <AppShell
      header={{ height: sizes.header }}
      navbar={{ width: NAVIGATION_WIDTH, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 12, sm: 20 }}
      withBorder={false}
    >
      <AppShell.Header className="on-brand" bg={colors.brand} c={colors.onBrand}>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger
            hiddenFrom="sm"
            aria-label={t('console.shell.menu')}
            aria-expanded={isMenuOpen}
            color={colors.onBrand}
            opened={isMenuOpen}
            onClick={menu.toggle}
          />
          <Group gap={6} w={NAVIGATION_WIDTH - 8} flex="none" visibleFrom="sm">
            <img src={LOGO_URL} alt="" width={36} height={36} />
            <Text ff="heading" fw={800} size="xl">
              {t('common.appName')}
            </Text>
          </Group>
          <Text fw={700} truncate flex={1}>
            {company.name}
          </Text>
          <Text c={colors.onBrandSecondary} size="sm" truncate maw={320} visibleFrom="md">
            {user.displayName} · {t(`roles.${user.role}`)}
          </Text>
          <SyncButton />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className="on-brand" bg={colors.brand} p="xs" style={{ overflowY: 'auto' }}>
        <GlobalSearch onReveal={menu.open} onNavigate={menu.close} />
        <AppShell.Section grow>
          <SectionLinks onNavigate={menu.close} />
        </AppShell.Section>
        <SignOutButton />
      </AppShell.Navbar>
      <AppShell.Main>
        <CompanyDeletionBanner />
        <UpdateBanner />
        <PageOutlet />
      </AppShell.Main>
      <SearchIndexPreloader />
    </AppShell>
  );
}
