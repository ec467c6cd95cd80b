import { MAX_RECORDING_SECONDS } from '@tillnote/core/limits';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { RowsCard } from '../../../components/common/Card';
import { Intro } from '../../../components/common/Intro';
import { Text } from '../../../components/common/Text';
import { space } from '../../../theme/look';
import { EXAMPLES } from '../voice.view';

export function Examples() {
  return (
    <>
      <Intro
        icon={AudioLines}
        title="Say what you sold or spent"
        message={`In English, for up to ${MAX_RECORDING_SECONDS} seconds.\nYou check it before it is saved.`}
      />
      <RowsCard>
        {EXAMPLES.map((example) => (
          <Text key={example} center style={{ padding: space.md }}>
            “{example}”
          </Text>
        ))}
      </RowsCard>
    </>
  );
}
