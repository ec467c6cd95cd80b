import { ALL_TIME, dayCount, monthOf, shiftDays } from '@tillnote/core/days';
import {
  overlap,
  sameRange,
  trimToUnits,
  unitAround,
  type Period,
  type TimeUnit,
} from '../periods/period';
import type { Query, Scope } from '../query';
import { tooTangled, Unanswerable } from '../unanswerable';
import { sentences, subjectName } from '../wording';
import { divided, isTimeUnit, soleScope, whileTrading, type Answer, type Desk } from './answer';

const USUAL_STEPS = 6;
const MOST_STEPS = 62;
const FEWEST_DAYS_BY = { month: 89, week: 21 };
/** A change between the earlier and later half that is smaller than this counts as steady. */
const STEADY_SHARE = 0.03;

function unitFor(period: Period): TimeUnit {
  const days = dayCount(period);
  return days >= FEWEST_DAYS_BY.month ? 'month' : days >= FEWEST_DAYS_BY.week ? 'week' : 'day';
}

/** Finished units only: one that is still running would always look like a fall. */
function stepsOf({ period }: Scope, unit: TimeUnit, { books }: Desk): Period[] {
  const { from, to } = books.lifetime;
  const traded = overlap(period, { from: unit === 'month' ? monthOf(from).from : from, to });
  const whole = traded && trimToUnits(traded, unit);
  const steps: Period[] = [];
  const most = sameRange(period, ALL_TIME) ? USUAL_STEPS : MOST_STEPS + 1;
  for (let day = whole?.to; whole && day && day >= whole.from && steps.length < most;) {
    const step = unitAround(day, unit);
    steps.unshift(step);
    day = shiftDays(step.from, -1);
  }
  return steps;
}

/** Halves are steadier to judge by than the first and last figures alone. */
function averagesOfHalves(amounts: number[]) {
  const half = Math.floor(amounts.length / 2);
  const mean = (some: number[]) =>
    divided(
      some.reduce((sum, each) => sum + each),
      half,
    );
  return { earlier: mean(amounts.slice(0, half)), later: mean(amounts.slice(-half)) };
}

function directionOf(earlier: number, later: number): string {
  if (Math.abs(later - earlier) <= Math.abs(earlier) * STEADY_SHARE) return 'held steady';
  return later > earlier ? 'went up' : 'went down';
}

export function trend(query: Query, desk: Desk): Answer {
  const { books, say } = desk;
  if (query.grouping && !isTimeUnit(query.grouping)) throw tooTangled();
  const scope = soleScope(query, 'income');
  const unit = query.grouping ?? unitFor(whileTrading(scope, desk).period);
  const steps = stepsOf(scope, unit, desk).map((period) => ({
    period,
    label: say.period(period),
    amountMinor: books.total({ ...scope, period }).amountMinor,
  }));
  const [first, last] = [steps[0], steps.at(-1)];
  if (!first || !last || first === last || steps.length > MOST_STEPS) {
    throw new Unanswerable(`A trend needs from 2 to ${MOST_STEPS} whole ${unit}s of entries.`, [
      'How does this week compare with last week?',
    ]);
  }
  const when = say.during({ ...scope, period: { from: first.period.from, to: last.period.to } });
  const { earlier, later } = averagesOfHalves(steps.map(({ amountMinor }) => amountMinor));
  return {
    text: sentences(
      `On the whole, ${subjectName(scope.subject)} ${directionOf(earlier, later)} ${when}:`,
      `${say.money(earlier)} a ${unit} in the first half, ${say.money(later)} in the second.`,
      `The last ${unit} was ${say.change(last.amountMinor, first.amountMinor)} on the first.`,
    ),
    figures: [
      { label: `Change, first ${unit} to last`, amountMinor: last.amountMinor - first.amountMinor },
      ...steps.map(({ label, amountMinor }) => ({ label, amountMinor })),
    ],
  };
}
