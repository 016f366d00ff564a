export const PAGE_STYLESHEET = `
@font-face { font-family: Oxanium; src: url(/assets/oxanium.ttf); font-display: swap; }
:root {
  color-scheme: light dark;
  --page: linear-gradient(135deg, #eae7ff, #cec6ff);
  --outline: #0b004f; --text: #0b004f; --secondary: #312772;
  --cell: #0b004f20; --solid: #f8f7ff; --bad: #7d000c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: linear-gradient(135deg, #04030e, #0b0727);
    --outline: #7f6bff; --text: #c9c0ff; --secondary: #9e8eff;
    --cell: #4627ff3d; --solid: #1b1160; --bad: #ff7d9c;
  }
}
* { box-sizing: border-box; font-weight: 400; }
body {
  margin: 0; min-height: 100dvh; background: var(--page); color: var(--text);
  font: 19px/1.4 Oxanium, system-ui, sans-serif; overflow-wrap: break-word;
}
main { max-width: 34rem; margin: 0 auto; padding: 20px; }
h1 { font-size: 31px; line-height: 1.2; margin: 40px 0 10px; }
h2 { font-size: 23px; margin: 30px 0 5px; }
a { color: inherit; }
label, .secondary { color: var(--secondary); font-size: 16px; }
.banner, .cell { margin: 0; padding: 10px; border-radius: 5px; background: var(--cell); }
.error { margin: 0; color: var(--bad); font-size: 16px; }
form { display: grid; gap: 5px; margin: 20px 0 5px; }
input, button, .button {
  display: block; width: 100%; min-height: 55px; padding: 13px 10px;
  border: 1px solid var(--outline); border-radius: 5px;
  background: var(--cell); color: inherit; font: inherit;
}
button, .button { background: var(--solid); cursor: pointer; text-align: center; text-decoration: none; }
.plain { background: none; }
table { width: 100%; border-collapse: collapse; font-size: 16px; }
th, td { padding: 10px 0; border-bottom: 1px solid var(--cell); text-align: left; vertical-align: top; }
.amount { padding-left: 10px; text-align: right; white-space: nowrap; }
`;
