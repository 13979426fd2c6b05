import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Column, Row } from '@/components/layout/Stack';
import { decodeStrokes, encodeStrokes, isSignature, type Stroke } from '@/domain/signatures/strokes';

import { SignaturePad } from './SignaturePad';

const MAX_FORM_WIDTH = 520;

interface SignatureFormProps {
  confirmLabel: string;
  hasOtherInput: boolean;
  isSubmitting: boolean;
  /** Resolves to whether the signature was stored, which closes the screen. */
  onSubmit(points: number[]): Promise<boolean>;
}

/** The pad and its buttons. It holds the strokes, so that drawing renders nothing else. */
export function SignatureForm({ confirmLabel, hasOtherInput, isSubmitting, onSubmit }: SignatureFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [invalidStrokes, setInvalidStrokes] = useState<Stroke[] | null>(null);
  const { discardSheet, allowLeaving } = useDiscardGuard(hasOtherInput || strokes.length > 0);

  async function submitSignature(): Promise<void> {
    const points = encodeStrokes(strokes);
    if (!isSignature(decodeStrokes(points))) return setInvalidStrokes(strokes);
    if (!(await onSubmit(points))) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Column style={styles.form}>
      <SignaturePad strokes={strokes} hasError={strokes === invalidStrokes} onChange={setStrokes} />
      <Row style={styles.buttons}>
        <IconButton
          icon={Eraser}
          label={t('signatures.clear')}
          isDisabled={strokes.length === 0}
          onPress={() => setStrokes([])}
        />
        <Column isFlexible>
          <Button icon={Check} label={confirmLabel} isLoading={isSubmitting} onPress={submitSignature} />
        </Column>
      </Row>
      {discardSheet}
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  buttons: { alignItems: 'stretch' },
});
