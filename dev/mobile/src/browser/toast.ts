import { createElement } from './system-dialog';

const TOAST_DURATION_MS = 4000;
const TOAST_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 14px; border-radius: 18px;
  background: #333e; color: white; font: 14px system-ui, sans-serif; overflow-wrap: anywhere; pointer-events: none`;

/** Stands in for a system banner. The closed shadow root keeps its text out of the tests' view of the app. */
export function showToast(text: string): void {
  const toast = createElement('div', { className: 'system-toast' }, TOAST_STYLE);
  toast.attachShadow({ mode: 'closed' }).append(text);
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
