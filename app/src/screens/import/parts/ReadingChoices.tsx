import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import type { Preview } from '../../../services/import/previewImport';
import { QuestionChoices } from './QuestionCard';

interface Props extends Pick<Preview, 'settled'> {
  onAnswer(questionId: string, value: string): void;
}

/** Lets the owner overrule what was assumed or answered about a file. */
export function ReadingChoices({ settled, onAnswer }: Props) {
  const [isOpen, setOpen] = useState(false);
  if (settled.length === 0) return null;
  return (
    <>
      <Button
        kind="link"
        label="Looks wrong?"
        onPress={() => setOpen(true)}
        style={{ marginVertical: -10 }}
      />
      {isOpen && (
        <Sheet title="How this file is read" onClose={() => setOpen(false)}>
          {settled.map(({ question, value }) => (
            <QuestionChoices
              key={question.id}
              question={question}
              chosen={value}
              onAnswer={onAnswer}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
