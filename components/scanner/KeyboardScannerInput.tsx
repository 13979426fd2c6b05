import { use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { InputOverridesContext } from '@/components/forms/inputOverrides';
import { sizes } from '@/components/theme/tokens';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import { KeyboardScanBuffer } from './KeyboardScanBuffer';

/** Ends the code of a scanner that sends no Enter key. */
const IDLE_TIMEOUT_MS = 750;
const FOCUS_CHECK_INTERVAL_MS = 200;

function focusIdleSystemInput(input: TextInput | null): void {
  if (!TextInput.State.currentlyFocusedInput()) input?.focus();
}

/** Receives ring and handheld scanners, which act as keyboards. It has the focus while no other field does. */
export function KeyboardScannerInput({ onCode }: { onCode(text: string): void }) {
  const { t } = useTranslation();
  const { focusIdleInput = focusIdleSystemInput } = use(InputOverridesContext);
  const inputRef = useRef<TextInput>(null);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [buffer] = useState(() => new KeyboardScanBuffer());

  useEffect(() => {
    focusIdleInput(inputRef.current);
    // No event reports that another field has lost the focus.
    const focusTimer = setInterval(() => focusIdleInput(inputRef.current), FOCUS_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(focusTimer);
      clearTimeout(idleTimerRef.current);
    };
  }, [focusIdleInput]);

  const submitText = useLatestCallback((text: string) => {
    clearTimeout(idleTimerRef.current);
    const code = buffer.consumeText(text);
    if (buffer.shouldClearInput()) inputRef.current?.clear();
    if (code.trim() !== '') onCode(code);
  });

  function restartIdleTimer(text: string): void {
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => submitText(text), IDLE_TIMEOUT_MS);
  }

  // The input is uncontrolled, because a controlled one drops keys at a scanner's speed.
  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scan.handheldScanner')}
      importantForAccessibility="no"
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      blurOnSubmit={false}
      onChangeText={restartIdleTimer}
      onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    opacity: 0,
    pointerEvents: 'none',
  },
});
