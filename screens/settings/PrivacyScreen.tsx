import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { formatPrivacyPath } from '@/domain/links/privacyLinks';
import { useServices } from '@/hooks/useServices';

export function PrivacyScreen() {
  const { t, i18n } = useTranslation();
  const { linkHost } = useServices();
  return (
    <Screen title={t('privacy.title')}>
      {Object.values(t('privacy.sections', { returnObjects: true })).map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText>{text}</AppText>
        </Section>
      ))}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('privacy.operatorLink')}
        onPress={() => openURL(`https://${linkHost}${formatPrivacyPath('privacy', i18n.language)}`)}
      />
    </Screen>
  );
}
