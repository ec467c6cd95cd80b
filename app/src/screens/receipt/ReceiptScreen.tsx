import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Image } from 'react-native';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/layout/Page';
import { useLedger } from '../../context/ledgers';
import { useOnline } from '../../device/connection';
import { imageSource } from '../../device/photo';
import type { ScreenProps } from '../../navigation/routes';
import { readReceipt } from '../../services/capture/readCapture';
import { PhotoTaker } from '../capture/PhotoTaker';
import { editorParams } from '../capture/reading.model';
import { ReadingProgress } from '../capture/ReadingProgress';
import { TroubleCard } from '../capture/TroubleCard';
import { useReading } from '../capture/useReading';

const OFFLINE_HINT = 'Needs internet to be read. You can still keep the photo and type the total.';

export function ReceiptScreen({ navigation }: ScreenProps<'Receipt'>) {
  const ledger = useLedger();
  const isOnline = useOnline();
  const { reading, send, startOver } = useReading(readReceipt);
  const titles = { title: 'Receipt', subtitle: ledger.name };

  if (reading.step === 'idle') {
    return (
      <Page isForm {...titles} scrolls={false}>
        <PhotoTaker hint={isOnline ? undefined : OFFLINE_HINT} onPhoto={send} />
      </Page>
    );
  }

  const photo = reading.media;
  const typeItIn = () =>
    navigation.replace('Editor', editorParams(ledger.id, { source: 'receipt', photo, drafts: [] }));
  return (
    <Page isForm {...titles}>
      <Image
        accessibilityLabel="Your photo"
        source={imageSource(photo)}
        resizeMode="contain"
        style={{ flex: 1, minHeight: 120 }}
      />
      {reading.step === 'failed' ? (
        <TroubleCard media="photo" trouble={reading.trouble} onRetry={() => send(photo)}>
          <Button
            pill
            kind="soft"
            icon={PenLine}
            label="Keep photo and type it"
            onPress={typeItIn}
          />
          <Button kind="link" icon={Camera} label="Take another" onPress={startOver} />
        </TroubleCard>
      ) : (
        <ReadingProgress label="Reading the receipt" onCancel={startOver} />
      )}
    </Page>
  );
}
