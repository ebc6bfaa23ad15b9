import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless given another role, dimmed while it is pressed. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps): ReactElement {
  // A browser presses only buttons with Space, and would scroll the page for a switch or a checkbox.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && { onKeyDown })}
      {...props}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside, where a scrolling or rounded parent cannot clip it.
  base: { outlineOffset: -1 },
  pressed: { opacity: 0.65 },
});
