import { Image } from 'react-native';
import { imageSource, type Jpeg } from '../../../device/photo';
import { FullScreen } from './FullScreen';

export function PhotoViewer({ jpeg, onClose }: { jpeg: Jpeg; onClose(): void }) {
  return (
    <FullScreen title="Photo" onClose={onClose}>
      <Image
        aria-label="Receipt photo"
        source={imageSource(jpeg)}
        resizeMode="contain"
        style={{ flex: 1 }}
      />
    </FullScreen>
  );
}
