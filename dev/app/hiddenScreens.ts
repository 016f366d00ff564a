/**
 * On a phone, a hidden screen keeps its layout. In a browser the navigators set `display: none`,
 * under which FlashList measures every row as 0 points high and mounts them all.
 */
export function keepHiddenScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    `#root div[style*='display: none;'] { display: flex !important; content-visibility: hidden; }`,
  );
  document.adoptedStyleSheets.push(styleSheet);
}
