import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/forms/Button';
import { TextField } from '@/components/forms/TextField';

const MAX_TYPED_CODE_LENGTH = 500;
/** Longer than the sheet's animation: focusing a field that is still off screen scrolls its parents. */
const FOCUS_DELAY_MS = 300;

export interface ManualCodeFormProps {
  /** Returns whether the code was recognised. If not, the form stays open with the text for correction. */
  onSubmit(text: string): boolean;
  /** Replaces the button while the field holds a text that was not recognised. */
  renderUnmatchedCode?(text: string, closeForm: () => void): ReactNode;
  onClose(): void;
}

export function ManualCodeForm({ onSubmit, renderUnmatchedCode, onClose }: ManualCodeFormProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [unregisteredText, setUnregisteredText] = useState<string | null>(null);
  const isBlank = text.trim() === '';
  const isUnregistered = text === unregisteredText;

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitCode(): void {
    if (isBlank) return;
    if (onSubmit(text)) onClose();
    else setUnregisteredText(text);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={t('scan.codeLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        blurOnSubmit={false}
        maxLength={MAX_TYPED_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {isUnregistered ? (
        renderUnmatchedCode?.(text.trim(), onClose)
      ) : (
        <Button label={t('scan.lookUp')} isDisabled={isBlank} onPress={submitCode} />
      )}
    </>
  );
}
