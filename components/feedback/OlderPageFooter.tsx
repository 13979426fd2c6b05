import { StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { Column } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import type { useHistoryPager } from '@/hooks/data/useHistoryPager';

import { Notice } from './Notice';

interface OlderPageFooterProps {
  pager: Omit<ReturnType<typeof useHistoryPager>, 'records'>;
  label: string;
  failureMessage: string;
}

/** Ends a list whose older records are read from the server. */
export function OlderPageFooter({ pager, label, failureMessage }: OlderPageFooterProps) {
  return (
    <Column style={styles.footer}>
      {pager.hasFailed && <Notice tone="warning" message={failureMessage} />}
      {pager.hasOlderPage && (
        <Button variant="text" label={label} isLoading={pager.isFetching} onPress={pager.fetchOlderPage} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.cardGap } });
