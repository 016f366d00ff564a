const STYLE_RULES = [
  // On a phone, a hidden screen keeps its layout. In a browser it gets `display: none`, under which
  // FlashList measures every row as 0 points high and mounts them all.
  `#root div[style*='display: none;'] { display: flex !important; content-visibility: hidden; }`,
  // On a phone, `overflow: hidden` only clips. A browser would scroll it to an adjacent page.
  `#root [data-testid='pager'] { overflow: clip; }`,
  // A phone does not draw an offscreen scroll view. With its `translateZ(0)`, a browser would.
  `#root [data-testid='pager'] div[tabindex='0'] { transform: none; }`,
];

/** Makes the browser treat hidden content as a phone does. */
export function applyPhoneLayoutRules(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(STYLE_RULES.join('\n'));
  document.adoptedStyleSheets.push(styleSheet);
}
