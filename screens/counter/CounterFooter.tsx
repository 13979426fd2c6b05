import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Column, Grid, Row } from '@/components/layout/Stack';

interface CounterFooterProps {
  canConfirm: boolean;
  onPickTools(): void;
  /** Set while the person has something to sign for. */
  onSign?(): unknown;
  onConfirm(): unknown;
}

export function CounterFooter({ canConfirm, onPickTools, onSign, onConfirm }: CounterFooterProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.footer}>
      <IconButton icon={ListPlus} label={t('transfers.batch.pick')} onPress={onPickTools} />
      <Column isFlexible>
        <Grid minColumnWidth={100}>
          {onSign && (
            <Button variant="secondary" icon={SignatureIcon} label={t('counter.sign')} onPress={onSign} />
          )}
          <Button icon={Check} label={t('common.done')} isDisabled={!canConfirm} onPress={onConfirm} />
        </Grid>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'stretch' } });
