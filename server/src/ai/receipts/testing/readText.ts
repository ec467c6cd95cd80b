import { STARTER_CATEGORIES } from '@tillnote/core/categories';
import { denominationOf } from '@tillnote/core/money/currency';
import type { AiContext } from '@tillnote/core/wire/ai';
import { draftOf } from '../draft';
import type { Print } from '../print';
import { understand } from '../reasoning/receipt';

/** `place` is a locale and a currency, such as "de-DE EUR". */
export function contextIn(place: string): AiContext {
  const [locale = '', currency = ''] = place.split(' ');
  return {
    today: '2027-01-07',
    locale,
    ...denominationOf(currency),
    categories: STARTER_CATEGORIES,
  };
}

function printOf(row: string): Print {
  const characters = row.trim().match(/.\??/g) ?? [];
  return {
    text: characters.map((each) => each.charAt(0)).join(''),
    certainties: characters.map((each) => (each.length > 1 ? 0.5 : 0.99)),
  };
}

/**
 * The draft for a receipt's text, or for several looks at it. A new line or "|" ends a row, two
 * spaces separate columns, and "?" follows a character that the model was unsure of.
 */
export function readText(text: string | string[], place = 'en-US USD') {
  const context = contextIn(place);
  const looks = [text].flat().map((look) => look.trim().split(/[\n|]/).map(printOf));
  return draftOf(understand(looks, context), context);
}
