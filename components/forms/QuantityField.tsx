import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { recordInputPress } from '@/components/layout/doubleTapGuard';
import { Column, Row } from '@/components/layout/Stack';
import { colors, radii, spacing } from '@/components/theme/tokens';
import { addQuantities, parseQuantity } from '@/domain/materials/quantity';
import { formatNumberInput } from '@/domain/numberFormat';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import type { FormFieldProps } from './TextField';

interface QuantityFieldProps extends Pick<FieldProps, 'label' | 'hint'> {
  unit?: string;
}

/** A decimal input with step buttons, bound to a form field that `quantityTextSchema` parses. */
export function FormQuantityField<Values extends FieldValues, Output>({
  control,
  name,
  unit,
  ...fieldProps
}: FormFieldProps<Values, Output> & QuantityFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const parsed = parseQuantity(value);
  const quantity = typeof parsed === 'number' ? parsed : 0;

  function stepQuantity(step: number): void {
    onChange(formatNumberInput(Math.max(0, addQuantities(quantity, step))));
  }

  return (
    <FieldFrame {...fieldProps} error={fieldState.error?.message}>
      <Row gap="sm" style={styles.controls}>
        <IconButton
          icon={Minus}
          label={t('materials.decrease')}
          isRepeatable
          onPress={() => stepQuantity(-1)}
        />
        <Column isFlexible style={styles.inputFrame}>
          <TextInput
            ref={ref}
            mode="outlined"
            aria-label={fieldProps.label}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            onPress={recordInputPress}
            error={fieldState.invalid}
            outlineStyle={styles.outline}
            style={styles.input}
          />
          {/* Paper's affix is hidden while the input is empty, which is when the unit matters most. */}
          <AppText color={colors.secondaryText} numberOfLines={1} style={styles.unit}>
            {unit}
          </AppText>
        </Column>
        <IconButton
          icon={Plus}
          label={t('materials.increase')}
          isRepeatable
          onPress={() => stepQuantity(1)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'stretch' },
  outline: { borderRadius: radii.card },
  input: { fontSize: 22, fontWeight: '700' },
  inputFrame: { justifyContent: 'center' },
  unit: { position: 'absolute', right: spacing.gutter, maxWidth: '35%', pointerEvents: 'none' },
});
