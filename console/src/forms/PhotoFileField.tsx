import { Button, FileInput, Group, Input } from '@mantine/core';
import { ImageUp } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { PhotoLink } from '@/console/src/components/PhotoLink';
import { PHOTO_CONTENT_TYPES } from '@/domain/photos/imageFormats';
import type { PhotoSource } from '@/domain/photos/photos';

interface PhotoFileFieldProps {
  label: string;
  storedPhoto?: PhotoSource;
  file?: File | null;
  /** Null removes the stored photo, and undefined keeps it. */
  onChange(file?: File | null): void;
}

export function PhotoFileField({ label, storedPhoto, file, onChange }: PhotoFileFieldProps) {
  const { t } = useTranslation();
  if (storedPhoto) {
    return (
      <Input.Wrapper label={label} labelElement="div">
        <Group gap="sm">
          <PhotoLink source={storedPhoto} label={label} />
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
