import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { Button } from '../../../components/common/Button';
import { RowsCard } from '../../../components/common/Card';
import { Intro } from '../../../components/common/Intro';
import { MenuRow } from '../../../components/common/MenuRow';
import { Text } from '../../../components/common/Text';
import { useTurnOnSharing } from '../useTurnOnSharing';
import { ShopName } from './ShopName';

export function SharingOff({ ledgerId }: { ledgerId: string }) {
  const turnOn = useTurnOnSharing(ledgerId);
  return (
    <>
      <Intro
        icon={Users}
        title="Let your staff record too"
        message="What they record reaches you at once. One Pro covers the whole shop."
      />
      <RowsCard>
        <MenuRow icon={KeyRound} title="They join with a code" detail="Free, and with no account" />
        <MenuRow
          icon={EyeOff}
          title="Your totals stay yours"
          detail="Staff see only their own entries, unless you give them more"
        />
        <MenuRow
          icon={Clock}
          title="You see who changed what"
          detail="No sale is lowered or removed unseen"
        />
      </RowsCard>
      <ShopName />
      <Button label="Turn on sharing" busy={turnOn.busy} onPress={turnOn.run} />
      <Text variant="detail" tone="muted" center>
        This ledger and its photos are sent to the Tillnote server, and erased there when you stop.
      </Text>
    </>
  );
}
