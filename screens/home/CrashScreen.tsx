import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { TONE_ICONS } from '@/components/theme/icons';
import { AuthLayout } from '@/screens/auth/AuthLayout';

export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <AuthLayout>
      <EmptyState
        icon={TONE_ICONS.danger}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <Button label={t('crash.restart')} onPress={onRestart} />
    </AuthLayout>
  );
}
