import { Anchor, Button, FileInput, Group, Image, Input, Text } from '@mantine/core';
import { ImageUp } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { PHOTO_CONTENT_TYPES } from '@/domain/photos/imageFormats';
import type { PhotoSource } from '@/domain/photos/photos';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';

interface ReceiptFieldProps {
  storedReceipt?: PhotoSource;
  file?: File | null;
  /** Null removes the stored receipt, and undefined keeps it. */
  onChange(file?: File | null): void;
}

function ReceiptLink({ source }: { source: PhotoSource }) {
  const { t } = useTranslation();
  const { uri, status } = usePhotoUri(source, 'original');
  const missingText = t(source.url ? 'photos.unavailable' : 'photos.pending');
  if (!uri)
    return (
      <Text size="sm" c="dimmed">
        {status === 'loading' ? t('common.loading') : missingText}
      </Text>
    );
  return (
    <Anchor href={uri} download={`${t('toolRecord.receipt')}.jpg`}>
      <Image src={uri} alt={t('toolRecord.receipt')} w={56} h={56} radius="sm" />
    </Anchor>
  );
}

export function ReceiptField({ storedReceipt, file, onChange }: ReceiptFieldProps) {
  const { t } = useTranslation();
  const label = t('toolRecord.receipt');
  if (storedReceipt) {
    return (
      <Input.Wrapper label={label} labelElement="div">
        <Group gap="sm">
          <ReceiptLink source={storedReceipt} />
          <Button variant="default" onClick={() => onChange(null)}>
            {t('common.remove')}
          </Button>
        </Group>
      </Input.Wrapper>
    );
  }
  return (
    <FileInput
      label={t('common.optionalLabel', { label })}
      placeholder={t('console.common.chooseFile')}
      leftSection={<ImageUp size={16} />}
      accept={PHOTO_CONTENT_TYPES.join(',')}
      clearable
      clearButtonProps={{ 'aria-label': t('console.common.clear') }}
      value={file ?? null}
      onChange={(chosenFile) => onChange(chosenFile ?? undefined)}
    />
  );
}
