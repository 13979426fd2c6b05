import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { MenuRow } from '@/components/cards/MenuRow';
import { Section } from '@/components/layout/Section';
import { formatAddress, isEmailAddress } from '@/domain/people/addresses';
import { hasRole } from '@/domain/roles';
import { sortByText } from '@/domain/text';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

function OfficeContactRow({ address }: { address: string }) {
  const { t } = useTranslation();
  const [icon, scheme] = isEmailAddress(address) ? [Mail, 'mailto'] : [Phone, 'tel'];
  return (
    <MenuRow
      icon={icon}
      label={formatAddress(address)}
      detail={t('fieldNames.officeContact')}
      // A device without a mail or phone app refuses the link. The row itself shows the address.
      onPress={() => void openURL(`${scheme}:${address}`).catch(noop)}
    />
  );
}

/** Shows the contact that the office has published or, without one, its managers, who can be messaged. */
export function OfficeSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId } = useCurrentUser();
  const { officeContact } = useCompany();
  const managers = useRecordSelector((view) =>
    sortByText(
      view
        .queryRecords('users', 'status', 'active')
        .filter((user) => user.id !== userId && user.hasSignedIn && hasRole(user, 'manager')),
      (user) => user.displayName,
    ),
  );
  if (!officeContact && managers.length === 0) return null;
  return (
    <Section title={t('settings.office')}>
      <RowGroup>
        {officeContact ? (
          <OfficeContactRow address={officeContact} />
        ) : (
          managers.map(({ id, displayName, role }) => (
            <MenuRow
              key={id}
              icon={UserIcon}
              label={displayName}
              detail={t(`roles.${role}`)}
              onPress={() => navigation.navigate('Person', { userId: id })}
            />
          ))
        )}
      </RowGroup>
    </Section>
  );
}
