import axe from 'axe-core';

/**
 * Runs axe on the open view of `page`, with all its default rules or only `ruleIds`.
 * @returns {Promise<string[]>} one line for each violating element
 */
export async function findViolations(page, ruleIds) {
  // The source is parsed once for each page, not for each view.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const options = { runOnly, resultTypes: ['violations'], selectors: false, preload: false };
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ class=".*?"/g, '')} ${failureSummary}`,
      ),
    );
  }, ruleIds);
}
