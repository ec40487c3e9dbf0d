:root {
  color-scheme: light dark;

  --background: light-dark(#f2f2f7, #0d0d0f);
  --card: light-dark(#ffffff, #19191d);
  --fill: light-dark(#e6e6ec, #26262c);
  --inset: light-dark(#f2f2f7, #232328);
  --divider: light-dark(#e9e9ee, #29292f);
  --control-border: light-dark(#85858f, #777782);
  --backdrop: light-dark(#0d0d0f73, #000000b3);

  --text: light-dark(#0d0d0f, #f5f5f7);
  --text-secondary: light-dark(#5f5f69, #a1a1ab);
  --primary: light-dark(#0d0d0f, #3562f5);
  --on-primary: #ffffff;

  --accent: light-dark(#2450d8, #8fa9ff);
  --accent-tint: light-dark(#e7ecfd, #1c2444);
  --success: light-dark(#0b7343, #4ad991);
  --success-tint: light-dark(#e0f4e9, #132e22);
  --warning: light-dark(#8f5200, #ffc14d);
  --warning-tint: light-dark(#fdefd6, #33280f);
  --danger: light-dark(#c0261d, #ff8178);
  --danger-tint: light-dark(#fde8e6, #391a18);

  --font-family: 'Inter Variable', system-ui, sans-serif;
  --font-amount: 700 2.5rem/1.15 var(--font-family);
  --font-page-title: 700 1.625rem/1.25 var(--font-family);
  --font-dialog-title: 700 1.3125rem/1.25 var(--font-family);
  --font-card-title: 600 1.0625rem/1.3 var(--font-family);
  --font-button: 600 1rem/1.25 var(--font-family);
  --font-row-title: 600 0.9375rem/1.35 var(--font-family);
  --font-body: 400 0.9375rem/1.45 var(--font-family);
  --font-label: 600 0.875rem/1.25 var(--font-family);
  --font-caption: 400 0.8125rem/1.4 var(--font-family);
  --font-code: 400 0.8125rem/1.6 ui-monospace, monospace;
  --font-pill: 600 0.75rem/1.25 var(--font-family);
  --font-section: 700 0.75rem/1.25 var(--font-family);

  --gutter: 20px;
  --gap: 12px;
  --card-padding: 16px;
  --target-size: 44px;
  --button-height: 52px;
  --radius-hero: 24px;
  --radius-card: 20px;
  --radius-notice: 16px;
  --radius-control: 12px;
  --radius-full: 999px;
  --duration-press: 120ms;
  --duration-enter: 300ms;
}

[data-tone='neutral'] {
  --tone: var(--text-secondary);
  --tone-tint: var(--inset);
}
[data-tone='accent'] {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}
[data-tone='success'] {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}
[data-tone='warning'] {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}
[data-tone='danger'] {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}
