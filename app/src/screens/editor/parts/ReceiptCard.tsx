import Images from 'lucide-react-native/icons/images';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { pickPhoto } from '../../../device/photo';
import { useTask } from '../../../hooks/useTask';
import type { FieldsProps } from '../useEditor';
import { ItemFields } from './ItemFields';
import { PhotoPreview } from './PhotoPreview';
import { StoredPhoto } from './StoredPhoto';

export function ReceiptCard(props: FieldsProps) {
  const {
    form: { photo },
    destination,
    change,
  } = props;
  const pick = useTask(async () => {
    const jpeg = await pickPhoto();
    if (jpeg) change({ photo: { jpeg } });
  });
  return (
    <Card title="Receipt" icon={ReceiptText}>
      {photo && 'jpeg' in photo && <PhotoPreview jpeg={photo.jpeg} />}
      {photo && 'id' in photo && <StoredPhoto ledger={destination.ledger} photoId={photo.id} />}
      <Button kind="soft" icon={Images} label="Choose photo" busy={pick.busy} onPress={pick.run} />
      <ItemFields {...props} />
    </Card>
  );
}
