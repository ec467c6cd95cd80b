import { formatMoney, type MoneyStyle } from '@tillnote/core/money/format';
import type { AskResult } from '@tillnote/core/wire/ask';
import { ActivityIndicator, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { Row, Stack } from '../../../components/layout/Stack';
import { radius, space } from '../../../theme/look';
import { stylesFor, useLook } from '../../../theme/useLook';

export function QuestionBubble({ question }: { question: string }) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <Text tone="onAccent" selectable>
        {question}
      </Text>
    </View>
  );
}

export function WaitingBubble() {
  const styles = useStyles();
  const look = useLook();
  return (
    <Card role="status" style={[styles.answer, styles.short]}>
      <Row>
        <ActivityIndicator aria-hidden color={look.accent} />
        <Text tone="muted">Adding it up…</Text>
      </Row>
    </Card>
  );
}

/** The answer's own figure leads, and those that it rests on follow the text. */
export function AnswerBubble({ answer, money }: { answer: AskResult; money: MoneyStyle }) {
  const styles = useStyles();
  const [lead, ...cited] = answer.figures;
  return (
    <Card role="group" aria-label="Answer" style={styles.answer}>
      {lead && (
        <Stack gap="none">
          <Text variant="label" tone="muted">
            {lead.label}
          </Text>
          <Text variant="figure" size={24} tone="accent" tabular maxFontSizeMultiplier={1.2}>
            {formatMoney(lead.amountMinor, money)}
          </Text>
        </Stack>
      )}
      <Text selectable>{answer.text}</Text>
      {cited.length > 0 && (
        <Stack gap="sm">
          <Divider />
          {cited.map(({ label, amountMinor }, index) => (
            <Row key={index} spread wrap gap="xs">
              <Text variant="detail" tone="muted">
                {label}
              </Text>
              <Text variant="label" tabular>
                {formatMoney(amountMinor, money)}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      {answer.declined && (
        <Text variant="caption" tone="muted">
          This did not use an AI action.
        </Text>
      )}
    </Card>
  );
}

const useStyles = stylesFor((look) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: look.accentFill,
  },
  answer: { borderBottomLeftRadius: space.xs },
  short: { alignSelf: 'flex-start', maxWidth: '100%' },
}));
