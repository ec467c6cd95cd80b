export interface Question<Choice extends string = string> {
  id: string;
  text: string;
  choices: { value: Choice; label: string }[];
}

/** The owner's choices, by question. */
export type Answers = Readonly<Record<string, string>>;

/** Stops the reading until the owner has answered. */
export class NeedsAnswer extends Error {
  constructor(readonly question: Question) {
    super(question.text);
  }
}

/** Settles what a file leaves open, and remembers it so that the preview can offer a change. */
export function interview(answers: Answers) {
  const settled: { question: Question; value: string }[] = [];
  return {
    settled,
    ask<Choice extends string>(question: Question<Choice>, assumed?: Choice): Choice {
      const answered = question.choices.find(({ value }) => value === answers[question.id]);
      const value = answered?.value ?? assumed;
      if (value === undefined) throw new NeedsAnswer(question);
      settled.push({ question, value });
      return value;
    },
  };
}

export type Interview = ReturnType<typeof interview>;

const MOST_QUOTED = 40;

export const quoted = (cell: string) =>
  `“${cell.length > MOST_QUOTED ? `${cell.slice(0, MOST_QUOTED)}…` : cell}”`;
