import { StackActions } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Screen } from '@/components/layout/Screen';
import { UnregisteredCodeActions } from '@/components/scanner/UnregisteredCodeActions';
import { parseRecordLink } from '@/domain/links/appLinks';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { findLinkMatch, getLinkTarget } from './linkTargets';

export function LinkScreen({ navigation, route }: ScreenProps<'Link'>) {
  const { t } = useTranslation();
  const { url } = route.params;
  const canTransfer = useCanSubmit('transferTools');
  const target = useRecordSelector((view) => getLinkTarget(view, url));
  const match = useRecordSelector((view) => findLinkMatch(view, url));
  const badgeUser = useRecord('users', match?.type === 'user' ? match.id : null);

  // A label that was registered on another phone becomes known with the next sync.
  useEffect(() => {
    if (!target) return;
    const action = StackActions.replace(target[0], target[1]);
    navigation.dispatch((state) => ({ ...action, source: route.key, target: state.key }));
  }, [navigation, route.key, target]);

  const title = t('links.title');
  if (target) return <Screen title={title} />;
  if (badgeUser) {
    const startTransfer = () => navigation.replace('Transfer', { toUserId: badgeUser.id });
    return (
      <Screen
        title={title}
        footer={canTransfer && <Button label={t('scan.startTransfer')} onPress={startTransfer} />}
      >
        <EmptyState icon={IdCard} title={badgeUser.displayName} message={t('scan.badgeOutsideTransfer')} />
      </Screen>
    );
  }
  if (parseRecordLink(url)) {
    return (
      <Screen title={title}>
        <EmptyState icon={Unlink} title={t('links.noScreen')} message={t('links.noScreenHint')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<UnregisteredCodeActions scannedCode={url} onClose={() => navigation.goBack()} />}
    >
      <EmptyState
        icon={SearchX}
        tone="warning"
        title={t('scan.notRegistered')}
        message={t('links.notRegisteredHint')}
      >
        <AppText variant="caption" isCentered numberOfLines={3}>
          {url}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
