import fc from 'fast-check';
import { checkJsonShape, MAX_JSON_DEPTH } from './jsonShape';

const nested = (depth: number, inside = '') => '['.repeat(depth) + inside + ']'.repeat(depth);
const trickyText = fc.string({ unit: fc.constantFrom('"', '\\', '[', ']', '{', ',', 'a') });

test('brackets, commas, quotes and backslashes inside text count for nothing', () => {
  fc.assert(
    fc.property(fc.array(trickyText, { minLength: 1 }), (texts) => {
      const json = nested(MAX_JSON_DEPTH - 1, JSON.stringify(texts));
      const values = MAX_JSON_DEPTH - 1 + texts.length;
      expect(() => checkJsonShape(json, values)).not.toThrow();
      expect(() => checkJsonShape(json, values - 1)).toThrow('holds too much');
      expect(() => checkJsonShape(nested(1, json), Infinity)).toThrow('nested too deeply');
    }),
    { seed: 1 },
  );
});

test('text that never closes is left for the parser to refuse', () => {
  expect(() => checkJsonShape(`"${nested(100)}\\"`, 1)).not.toThrow();
});
