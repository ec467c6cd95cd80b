import { View } from 'react-native';
import { radius } from '../../../theme/look';

export const Swatch = ({ colour }: { colour: string }) => (
  <View style={{ width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colour }} />
);
