import { answeredQuestions, nextQuestions, STARTERS } from './ask.model';

const answered = (question) => ({ question, answer: { declined: false, suggestions: [] } });
const declined = (question) => ({ question, answer: { declined: true, suggestions: ['Rent'] } });

test('a follow-up builds on the last question that was answered', () => {
  expect(answeredQuestions([answered('Rent in May'), declined('Weather?')])).toEqual([
    'Rent in May',
  ]);
});

test('a question that was already asked is not suggested again', () => {
  expect(nextQuestions([answered(STARTERS[0])])).toEqual(STARTERS.slice(1, 3));
});

test('a declined question is followed by what the books can answer', () => {
  expect(nextQuestions([declined('Weather?')])).toEqual(['Rent']);
});
