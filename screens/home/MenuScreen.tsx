import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { MenuRow } from '@/components/cards/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { MENU_GROUPS } from '@/screens/AreaModule';
import { AREAS } from '@/screens/areas';
import { useOpenRoute } from '@/screens/useOpenRoute';

export function MenuScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const user = useCurrentUser();
  const isDisplayed = useDisplayFilter();
  const items = useRecordSelector((view) =>
    AREAS.flatMap((area) => area.menuItems ?? []).filter((item) => item.isInUse?.(view, user) ?? true),
  ).filter(isDisplayed);
  const groups = MENU_GROUPS.filter((group) => items.some((item) => item.group === group));
  return (
    <Screen title={t('menu.title')} isTab>
      {groups.map((group) => (
        <Section key={group} title={t(`menu.groups.${group}`)}>
          <RowGroup>
            {items
              .filter((item) => item.group === group)
              .map(({ labelKey, icon, target }) => (
                <MenuRow key={labelKey} icon={icon} label={t(labelKey)} onPress={() => openRoute(target)} />
              ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
