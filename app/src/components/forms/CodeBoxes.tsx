import { tidyCode } from '@tillnote/core/codes';
import { toAsciiDigits } from '@tillnote/core/money/digits';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, space, wash } from '../../theme/look';
import { stylesFor } from '../../theme/useLook';
import { Text } from '../common/Text';
import { Row } from '../layout/Stack';
import { Field, type FieldWording } from './Field';

interface Props extends FieldWording {
  length: number;
  code: string;
  onChange(code: string): void;
  digitsOnly?: boolean;
  autoFocus?: boolean;
}

/** One unseen input lies over the boxes, so paste, autofill and screen readers all just work. */
export function CodeBoxes({ length, code, onChange, digitsOnly, autoFocus, ...wording }: Props) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);

  function accept(text: string) {
    const tidied = tidyCode(toAsciiDigits(text));
    onChange((digitsOnly ? tidied.replace(/\D/g, '') : tidied).slice(0, length));
  }

  return (
    <Field {...wording}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < code.length && styles.filled,
                isFocused && index === code.length && styles.next,
                !!wording.error && styles.invalid,
              ]}
            >
              <Text variant="figure" size={22} maxFontSizeMultiplier={1.3}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={wording.label}
          value={code}
          onChangeText={accept}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode={digitsOnly ? 'numeric' : 'text'}
          autoComplete={digitsOnly ? 'one-time-code' : 'off'}
          autoCapitalize="characters"
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = stylesFor((look) => ({
  box: {
    flex: 1,
    minWidth: 0,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: look.border,
  },
  filled: { borderColor: look.accentFill, backgroundColor: wash(look, 'accent') },
  next: { borderColor: look.accentFill },
  invalid: { borderColor: look.bad },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: space.lg },
}));
