import { View, type ViewProps } from 'react-native';
import { space } from '../../theme/look';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  center?: boolean;
}

const spacing = (gap: Props['gap'] = 'md', grow?: boolean) => [
  gap !== 'none' && { gap: space[gap] },
  grow && { flex: 1, minWidth: 0 },
];

export function Stack({ gap, grow, center, style, ...props }: Props) {
  return (
    <View {...props} style={[spacing(gap, grow), center && { alignItems: 'center' }, style]} />
  );
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes its children to its two ends. */
  spread?: boolean;
}

export function Row({ gap, grow, center, wrap, spread, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        spacing(gap, grow),
        center && { justifyContent: 'center' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
