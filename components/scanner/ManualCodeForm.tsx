import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { TextField } from '@/components/forms/TextField';

export function ManualCodeForm({ onSubmit }: { onSubmit(text: string): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';
  return (
    <>
      <TextField
        label={t('scan.codeLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isBlank || onSubmit(text)}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <Button label={t('scan.lookUp')} isDisabled={isBlank} onPress={() => onSubmit(text)} />
    </>
  );
}
