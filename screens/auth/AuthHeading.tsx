import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';

export function AuthHeading({ title, onBack }: { title: string; onBack?(): void }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
    </Row>
  );
}
