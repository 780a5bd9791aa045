/**
 * Keeps a covered screen laid out, as it is on a phone. In a browser React Navigation gives it
 * `display: none`, so FlashList measures its rows as 0 high, renders them all and loses its offset.
 */
export function keepCoveredScreensLaidOut(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(styleElement);
}
