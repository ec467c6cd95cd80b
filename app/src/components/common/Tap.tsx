import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../../theme/look';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
}

const TARGET = { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' } as const;

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Tap({ style, onPress, ...props }: TapProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && (() => void onPress())}
      style={({ pressed }) => [TARGET, (pressed || props.disabled) && { opacity: 0.55 }, style]}
    />
  );
}
