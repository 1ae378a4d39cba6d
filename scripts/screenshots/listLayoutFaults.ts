import type { Page } from '@playwright/test';

/** Lists visible controls that have no label, are under 44 points, or reach past the side of the screen. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 43.5;
    const selector =
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link], [role=slider]';
    return [...document.querySelectorAll(selector)]
      .filter(
        (control) =>
          control.checkVisibility({ opacityProperty: true }) && !control.closest('[aria-hidden=true]'),
      )
      .flatMap((control) => {
        const label = control.getAttribute('aria-label');
        const { left, right, width, height } = control.getBoundingClientRect();
        if (!label) return [`no label: ${control.outerHTML.slice(0, 120)}`];
        if (Math.min(width, height) < MIN_TARGET_SIZE) return [`${label}: ${width} by ${height}`];
        return left < -1 || right > innerWidth + 1 ? [`${label}: outside the screen`] : [];
      });
  });
}
