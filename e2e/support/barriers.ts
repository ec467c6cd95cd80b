import { AxeBuilder } from '@axe-core/playwright';

const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

const AXE_OPTIONS = { resultTypes: ['violations'] };

/** Loading axe into a page costs more than a check, so it is loaded only once. */
const runAxe = async (page) =>
  (await page.evaluate((options) => globalThis.axe?.run(options), AXE_OPTIONS)) ??
  new AxeBuilder({ page }).setLegacyMode().options(AXE_OPTIONS).analyze();

/** Axe also asks that every control has a name. */
async function axeFindings(page) {
  const { violations } = await runAxe(page);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel, textContent }) => `under 44 px: ${ariaLabel ?? textContent}`),
    );

/** Text may end in an ellipsis, but none runs off the side, and no amount is cut or split. */
const spilledText = (page) =>
  page
    .locator('#root [dir]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts.flatMap((element) => {
        const text = element.textContent;
        const letters = document.createRange();
        letters.selectNodeContents(element);
        const lines = new Set([...letters.getClientRects()].map(({ top }) => top)).size;
        const isCut = element.scrollWidth > element.clientWidth + 1;
        const { left, right } = element.getBoundingClientRect();

        if (left < 0 || right > innerWidth + 1) return `off the side: ${text}`;
        const isAmount = /^[-+−]?£[\d,.]+$/.test(text);
        return isAmount && (isCut || lines > 1) ? `amount not whole: ${text}` : [];
      }),
    );

/** What would keep someone from reading or using what is on screen. */
export const barriersOn = async (page) => [
  ...(await axeFindings(page)),
  ...(await smallTargets(page)),
  ...(await spilledText(page)),
];
