export const SHARE_PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --background: #f2f2f7; --card: #ffffff; --inset: #f2f2f7; --fill: #e6e6ec;
  --text: #0d0d0f; --secondary: #5f5f69; --primary: #0d0d0f; --warning: #8f5200; --warning-tint: #fdefd6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d0d0f; --card: #19191d; --inset: #232328; --fill: #26262c;
    --text: #f5f5f7; --secondary: #a1a1ab; --primary: #3562f5; --warning: #ffc14d; --warning-tint: #33280f;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; min-height: 100dvh; padding: 32px 20px; background: var(--background); color: var(--text);
  font: 0.9375rem/1.45 Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
main { display: grid; gap: 12px; width: 100%; max-width: 420px; margin: auto; }
header { display: grid; gap: 10px; justify-items: center; margin-bottom: 14px; text-align: center; }
h1 { margin-top: 12px; font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance; }
h2 { font-size: 1.0625rem; font-weight: 600; }
p { color: var(--secondary); }
svg { width: 72px; height: 72px; border-radius: 20px; background: var(--primary); fill: #ffffff; }
section { display: grid; gap: 10px; padding: 16px; border-radius: 20px; background: var(--card); }
a {
  display: grid; place-items: center; min-height: 52px; padding: 0 16px; border-radius: 26px;
  background: var(--primary); color: #ffffff; font-size: 1rem; font-weight: 600; text-decoration: none;
}
a:active { transform: scale(0.98); }
a:focus-visible { outline: 3px solid #3562f5; outline-offset: 2px; }
main > a { margin-bottom: 12px; }
nav { display: flex; flex-wrap: wrap; gap: 10px; }
nav a { flex: 1 0 auto; min-height: 44px; background: var(--fill); color: var(--text); font-size: inherit; }
code {
  padding: 14px 8px; border-radius: 16px; background: var(--inset); text-align: center;
  font: 600 1.375rem ui-monospace, Menlo, monospace; letter-spacing: 0.12em;
  -webkit-user-select: all; user-select: all;
}
aside { padding: 14px 16px; border-radius: 16px; background: var(--warning-tint); font-size: 0.8125rem; }
aside strong { display: block; color: var(--warning); font-size: 0.9375rem; font-weight: 600; }
`;
