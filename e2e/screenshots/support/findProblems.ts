/** Lists the accessibility and layout faults of the top screen or sheet. It runs in the page, so it uses no import. */
export function findProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST = 4.5;
  const CONTROL_SELECTOR = '[tabindex="0"], button, a, input, textarea, [role=switch], [role=radio], [role=checkbox]';

  const listAncestors = (element: Element | null): Element[] =>
    element ? [element, ...listAncestors(element.parentElement)] : [];
  const parseColor = (color: string) => color.match(/[\d.]+/g)?.map(Number) ?? [];

  function listExposed(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]')
    );
  }

  function getLabel(element: HTMLElement): string {
    // Icons are characters of the private use areas.
    return element.ariaLabel ?? element.innerText.replace(/[\p{Co}\s]+/gu, ' ').trim();
  }

  function getLuminance(color: string): number {
    const [red = 0, green = 0, blue = 0] = parseColor(color).map((channel) =>
      channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function getContrast(element: HTMLElement): number {
    const backgrounds = listAncestors(element).map((ancestor) => getComputedStyle(ancestor).backgroundColor);
    const background = backgrounds.find((color) => parseColor(color).length === 3) ?? 'rgb(255, 255, 255)';
    const luminances = [getComputedStyle(element).color, background].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function checkControl(control: HTMLElement): (string | false)[] {
    const { width, height } = control.getBoundingClientRect();
    return [
      !control.role && !control.matches('button, a, input, textarea') && 'has no role',
      !getLabel(control) && 'has no label',
      Math.round(Math.min(width, height)) < MIN_TARGET_SIZE && `measures ${Math.round(width)} x ${Math.round(height)}`,
    ];
  }

  function checkText(text: HTMLElement): (string | false)[] {
    const { left, right } = text.getBoundingClientRect();
    const isInPillRow = listAncestors(text).some((ancestor) => getComputedStyle(ancestor).overflowX === 'auto');
    const contrast = getContrast(text);
    return [
      !isInPillRow && (left < 0 || right > innerWidth) && 'extends past the screen',
      text.innerText.includes('¥') && text.scrollWidth > text.clientWidth + 1 && 'truncates an amount',
      contrast < MIN_CONTRAST && `has a contrast of ${contrast.toFixed(2)}`,
    ];
  }

  function listFaults(selector: string, check: (element: HTMLElement) => (string | false)[]): string[] {
    return listExposed(selector).flatMap((element) =>
      check(element)
        .filter(Boolean)
        .map((fault) => `<${element.localName}> "${getLabel(element)}" ${fault}`)
    );
  }

  return [
    ...listFaults(CONTROL_SELECTOR, checkControl),
    ...listFaults('[dir=auto]:not(input, textarea, [role=img] *)', checkText),
  ];
}
