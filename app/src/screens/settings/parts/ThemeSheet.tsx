import Check from 'lucide-react-native/icons/check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';
import { RowsCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { SwitchRow } from '../../../components/common/MenuRow';
import { Tap } from '../../../components/common/Tap';
import { Text } from '../../../components/common/Text';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/overlays/Sheet';
import { radius, space } from '../../../theme/look';
import { PALETTE_IDS, PALETTES, type PaletteId } from '../../../theme/palettes';
import { usePreferences } from '../../../theme/preferences';
import { stylesFor, useLook } from '../../../theme/useLook';

const shadeOf = ({ isDark }: { isDark: boolean }) => (isDark ? 'dark' : 'light');

function PaletteChoice({ id }: { id: PaletteId }) {
  const styles = useStyles();
  const preferences = usePreferences();
  const palette = PALETTES[id];
  const shade = shadeOf(palette);
  const appearance = preferences.appearance === 'system' ? 'system' : shade;
  const chosen = preferences[`${shade}Palette`] === id && preferences.appearance === appearance;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={() => usePreferences.setState({ appearance, [`${shade}Palette`]: id })}
      style={styles.choice}
    >
      <View style={[styles.sample, { backgroundColor: palette.page }, chosen && styles.chosen]}>
        <View style={[styles.dot, { backgroundColor: palette.accentFill }]}>
          {chosen && <Icon icon={Check} tone="onAccent" size={13} />}
        </View>
      </View>
      <Text variant="tag" tone={chosen ? 'accent' : 'muted'}>
        {palette.name}
      </Text>
    </Tap>
  );
}

export function ThemeSheet({ onClose }: { onClose(): void }) {
  const look = useLook();
  const followsSystem = usePreferences(({ appearance }) => appearance === 'system');
  return (
    <Sheet title="Theme" onClose={onClose}>
      {['Dark', 'Light'].map((label) => (
        <Field key={label} label={label}>
          <Row role="radiogroup" aria-label={label} wrap>
            {PALETTE_IDS.filter((id) => shadeOf(PALETTES[id]) === label.toLowerCase()).map((id) => (
              <PaletteChoice key={id} id={id} />
            ))}
          </Row>
        </Field>
      ))}
      <RowsCard>
        <SwitchRow
          icon={SunMoon}
          title="Follow the system"
          detail="Go dark and light when the device does"
          isOn={followsSystem}
          onChange={(isOn) =>
            usePreferences.setState({ appearance: isOn ? 'system' : shadeOf(look) })
          }
        />
      </RowsCard>
    </Sheet>
  );
}

const useStyles = stylesFor((look) => ({
  choice: { alignItems: 'center', gap: space.xs },
  sample: {
    width: 60,
    height: 60,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 6,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: look.border,
  },
  chosen: { borderColor: look.accentFill },
  dot: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
