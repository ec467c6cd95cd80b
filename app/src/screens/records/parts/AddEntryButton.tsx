import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '../../../components/common/Icon';
import { Tap } from '../../../components/common/Tap';
import { useNavigator } from '../../../navigation/routes';
import { radius, space } from '../../../theme/look';
import { stylesFor } from '../../../theme/useLook';

export function AddEntryButton({ ledgerId }: { ledgerId: string }) {
  const styles = useStyles();
  const navigation = useNavigator();
  return (
    <Tap
      aria-label="Add an entry"
      onPress={() => navigation.navigate('Editor', { ledgerId })}
      style={styles.button}
    >
      <Icon icon={Plus} tone="onAccent" size={26} />
    </Tap>
  );
}

const useStyles = stylesFor((look) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 58,
    height: 58,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: look.accentFill,
    boxShadow: `0 6px 12px -4px ${look.scrim}`,
  },
}));
