import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { Card } from '../../../components/common/Card';
import { ChoiceRow } from '../../../components/common/MenuRow';
import { Text } from '../../../components/common/Text';
import { Stack } from '../../../components/layout/Stack';
import type { Question } from '../../../services/import/reader/question';

interface Props {
  question: Question;
  chosen?: string;
  onAnswer(questionId: string, value: string): void;
}

export function QuestionChoices({ question, chosen, onAnswer }: Props) {
  return (
    <Stack>
      <Text>{question.text}</Text>
      <Stack gap="sm" role="radiogroup" aria-label={question.text}>
        {question.choices.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            title={label}
            chosen={value === chosen}
            onPress={() => onAnswer(question.id, value)}
          />
        ))}
      </Stack>
    </Stack>
  );
}

export function QuestionCard(props: Props) {
  return (
    <Card title="A question about this file" icon={CircleQuestionMark}>
      <QuestionChoices {...props} />
    </Card>
  );
}
