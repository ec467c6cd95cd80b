import { StyleSheet, useColorScheme } from 'react-native';
import { lookFrom, type Look } from './look';
import { PALETTES, type Palette } from './palettes';
import { usePreferences } from './preferences';

function oncePer<Key extends object, Value>(make: (key: Key) => Value) {
  const made = new WeakMap<Key, Value>();
  return (key: Key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

const lookOf = oncePer<Palette, Look>(lookFrom);

export function useLook(): Look {
  const system = useColorScheme();
  const paletteId = usePreferences(({ appearance, darkPalette, lightPalette }) =>
    (appearance === 'system' ? system : appearance) === 'light' ? lightPalette : darkPalette,
  );
  return lookOf(PALETTES[paletteId]);
}

/** Makes a hook that gives a file's styles in the current look. */
export function stylesFor<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (look: Look) => Styles,
): () => Styles {
  const stylesOf = oncePer((look: Look) => StyleSheet.create<Styles>(describe(look)));
  return function useStyles() {
    return stylesOf(useLook());
  };
}
