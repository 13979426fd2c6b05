import Constants from 'expo-constants';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { RowGroup } from '@/components/cards/Card';
import { ListCard } from '@/components/cards/ListCard';
import { MenuRow, SwitchRow } from '@/components/cards/MenuRow';
import { LanguageChoice } from '@/components/forms/LanguageChoice';
import { AppText } from '@/components/layout/AppText';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany, useCurrentUser } from '@/hooks/data/useRecords';
import { useIsLastManager } from '@/hooks/session/useErasure';
import { useSignOut } from '@/hooks/useSignOut';
import { SignOutSheet } from '@/screens/auth/SignOutSheet';
import type { ScreenProps } from '@/screens/routes';
import { SyncSummaryCard } from '@/screens/sync/SyncSummaryCard';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeleteCompanySheet } from './DeleteCompanySheet';
import { OfficeSection } from './OfficeSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const company = useCompany();
  const canUpdateProfile = useCanSubmit('updateProfile');
  const [updateProfile] = useOperation('updateProfile');
  const signOut = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const DeletionSheet = useIsLastManager() ? DeleteCompanySheet : DeleteAccountSheet;
  return (
    <Screen title={t('settings.title')}>
      <ListCard
        leading={<Avatar name={user.displayName} size={64} />}
        title={user.displayName}
        subtitle={`${t(`roles.${user.role}`)} · ${company.name}`}
      />
      <Section title={t('languages.label')}>
        <LanguageChoice onChange={(locale) => canUpdateProfile && void updateProfile({ locale })} />
      </Section>
      <Section title={t('sync.title')}>
        <SyncSummaryCard onPress={() => navigation.navigate('SyncQueue')} />
      </Section>
      <Section title={t('menu.groups.account')}>
        <RowGroup>
          {canUpdateProfile && (
            <SwitchRow
              icon={Mail}
              label={t(
                company.smsNotificationsEnabled ? 'reminders.emailOrSms' : 'settings.emailNotifications',
              )}
              value={user.emailNotificationsEnabled}
              onChange={(emailNotificationsEnabled) => void updateProfile({ emailNotificationsEnabled })}
            />
          )}
          {canUpdateProfile && (
            <MenuRow
              icon={KeyRound}
              label={t('ownAddress.title')}
              onPress={() => navigation.navigate('OwnAddress')}
            />
          )}
          <MenuRow
            icon={LogOut}
            tone="danger"
            label={t(company.isDemo ? 'demo.leave' : 'auth.signOut')}
            onPress={() => (company.isDemo ? void signOut() : setIsSigningOut(true))}
          />
        </RowGroup>
      </Section>
      <OfficeSection />
      <Section title={t('settings.ownData')}>
        <RowGroup>
          <MenuRow
            icon={ShieldCheck}
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          {!company.isDemo && (
            <MenuRow
              icon={UserX}
              tone="danger"
              label={t('erasure.account.action')}
              onPress={() => setIsDeleting(true)}
            />
          )}
        </RowGroup>
      </Section>
      <AppText variant="caption" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
      {isDeleting && <DeletionSheet onClose={() => setIsDeleting(false)} />}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
