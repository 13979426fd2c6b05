// eslint-disable-next-line no-restricted-imports -- This is the guarded wrapper.
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, sizes } from '@/components/theme/tokens';

import { acceptPress } from './doubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts every tap of a quick series, as a stepper must. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
}

/** The base of everything that can be tapped: a glove-sized target with pressed and disabled states. */
export function Touchable({
  style,
  role = 'button',
  isRepeatable,
  onPress,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={(event) => acceptPress(event, isRepeatable) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
