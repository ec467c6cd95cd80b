import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { lettering } from '../../theme/lettering';
import { TOUCH_SIZE } from '../../theme/look';
import { stylesFor, useLook } from '../../theme/useLook';
import { Field, useInputStyles, type FieldWording } from './Field';

export interface TextFieldProps extends FieldWording, TextInputProps {
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, before, after, ...input } = props;
  const frame = useInputStyles();
  const styles = useStyles();
  const look = useLook();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <View style={[frame.box, isFocused && frame.focused, !!error && frame.invalid]}>
        {before}
        <TextInput
          aria-label={label}
          autoComplete="off"
          placeholderTextColor={look.muted}
          cursorColor={look.accent}
          keyboardAppearance={look.isDark ? 'dark' : 'light'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
        />
        {after}
      </View>
    </Field>
  );
}

const useStyles = stylesFor((look) => ({
  input: {
    // Below 16 px, Safari zooms the page on focus. A line height shifts the text on iOS.
    ...lettering(16, 'regular'),
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingVertical: 10,
    paddingHorizontal: 0,
    color: look.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
}));
