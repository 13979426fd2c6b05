import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { recordInputPress } from '@/components/layout/doubleTapGuard';
import { Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, radii, tones } from '@/components/theme/tokens';

import { FieldFrame } from './FieldFrame';

const STEP_BUTTON_SIZE = 76;

export interface UnitCountLimits {
  initialQuantity: number;
  minimum?: number;
  maximum: number;
}

interface UnitCountFormProps extends UnitCountLimits {
  label?: string;
  hint?: string;
  /** Gets null while the field holds no whole number within the limits. */
  renderActions(quantity: number | null): ReactNode;
}

/** A whole number with step buttons for gloves, above the buttons that act on it. */
export function UnitCountForm({
  initialQuantity,
  minimum = 1,
  maximum,
  label,
  hint,
  renderActions,
}: UnitCountFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialQuantity));
  const quantity = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  const isValid = quantity >= minimum && quantity <= maximum;
  const fieldLabel = label ?? t('pools.howMany');

  function renderStepButton(step: 1 | -1) {
    const StepIcon = step > 0 ? Plus : Minus;
    return (
      <Touchable
        aria-label={t(step > 0 ? 'pools.increase' : 'pools.decrease')}
        disabled={quantity === (step > 0 ? maximum : minimum)}
        isRepeatable
        onPress={() =>
          setText((previous) => String(clamp((parseInt(previous, 10) || 0) + step, minimum, maximum)))
        }
        style={styles.stepButton}
      >
        <StepIcon size={32} strokeWidth={2.6} color={colors.brand} />
      </Touchable>
    );
  }

  return (
    <>
      <FieldFrame
        label={fieldLabel}
        hint={hint ?? t('pools.maximum', { maximum })}
        error={isValid || text === '' ? undefined : t('pools.outOfRange', { minimum, maximum })}
      >
        <Row gap="sm">
          {renderStepButton(-1)}
          <TextInput
            mode="outlined"
            aria-label={fieldLabel}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            value={text}
            onChangeText={setText}
            onPress={recordInputPress}
            outlineStyle={styles.outline}
            style={styles.input}
          />
          {renderStepButton(1)}
        </Row>
      </FieldFrame>
      {renderActions(isValid ? quantity : null)}
    </>
  );
}

const styles = StyleSheet.create({
  stepButton: {
    width: STEP_BUTTON_SIZE,
    height: STEP_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: tones.neutral.fill,
  },
  outline: { borderRadius: radii.card },
  input: {
    flex: 1,
    minWidth: 0,
    height: STEP_BUTTON_SIZE,
    fontSize: 34,
    fontWeight: '700',
    textAlign: 'center',
  },
});
