import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { RowGroup } from '@/components/cards/Card';
import { ListCard } from '@/components/cards/ListCard';
import { MenuRow, SwitchRow } from '@/components/cards/MenuRow';
import { LanguageChoice } from '@/components/forms/LanguageChoice';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany, useCurrentUser } from '@/hooks/data/useRecords';
import { useSignOut } from '@/hooks/useSignOut';
import { SignOutSheet } from '@/screens/auth/SignOutSheet';
import type { ScreenProps } from '@/screens/routes';
import { SyncSummaryCard } from '@/screens/sync/SyncSummaryCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const company = useCompany();
  const canUpdateProfile = useCanSubmit('updateProfile');
  const [updateProfile] = useOperation('updateProfile');
  const signOut = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);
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
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
