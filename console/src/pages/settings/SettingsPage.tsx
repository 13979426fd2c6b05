import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { LanguageControl } from '@/console/src/components/LanguageControl';
import { Page, Panel } from '@/console/src/components/Page';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';

import { CertificationTypesPanel } from './CertificationTypesPanel';
import { CompanyPanel } from './CompanyPanel';
import { JoinCodePanel } from './JoinCodePanel';
import { OfficeContactPanel } from './OfficeContactPanel';
import { OwnAddressPanel } from './OwnAddressPanel';
import { PrivacyPanels } from './PrivacyPanels';
import { RemindersPanel } from './RemindersPanel';

export function SettingsPage() {
  const { t } = useTranslation();
  const canUpdateCompany = useCanSubmit('updateCompany');
  const canReplaceJoinCode = useCanSubmit('replaceJoinCode');
  const [updateProfile] = useOperation('updateProfile');
  return (
    <Page title={t('console.sections.settings')}>
      <Stack maw={760}>
        <Panel
          title={t('languages.label')}
          description={t('console.settings.languageHint')}
          actions={<LanguageControl onChange={(locale) => updateProfile({ locale })} />}
        />
        <OwnAddressPanel />
        {canUpdateCompany && <CompanyPanel />}
        {canUpdateCompany && <OfficeContactPanel />}
        {canUpdateCompany && <RemindersPanel />}
        {canReplaceJoinCode && <JoinCodePanel />}
        {canUpdateCompany && <CertificationTypesPanel />}
        <PrivacyPanels />
      </Stack>
    </Page>
  );
}
