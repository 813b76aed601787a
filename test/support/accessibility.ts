import AxeBuilder from '@axe-core/playwright';
import { expect } from './browser';

const MIN_TARGET_SIZE_PT = 48;
const BLOCKING_IMPACTS = ['serious', 'critical'];
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'textbox'];

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).exclude('#simulation-panel').analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function measureTargets(controls) {
  return controls.map((control) => {
    // A tap anywhere on the frame of a field focuses its input.
    const frame = control.matches('input, textarea') && control.closest('[tabindex="-1"]');
    const { offsetWidth: width, offsetHeight: height } = frame || control;
    return { name: control.ariaLabel ?? control.textContent, width, height };
  });
}

async function listSmallTargets(page) {
  const targetsByRole = await Promise.all(
    CONTROL_ROLES.map((role) => page.getByRole(role).evaluateAll(measureTargets)),
  );
  return targetsByRole
    .flat()
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE_PT)
    .map(({ name, width, height }) => `target-size: "${name}" is ${width} × ${height} pt`);
}

/** Fails the test, without ending it, on a serious axe violation or a control under 48 pt. */
export async function expectAccessibleScreen(page, screenName) {
  const problems = [...(await listAxeViolations(page)), ...(await listSmallTargets(page))];
  expect.soft(problems, `Accessibility of ${screenName}`).toEqual([]);
}
