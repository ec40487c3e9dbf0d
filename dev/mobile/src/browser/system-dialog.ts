const DIALOG_STYLE = `color-scheme: light dark; width: 230px; padding: 20px; border: 0; border-radius: 24px;
  font: 15px system-ui, sans-serif; text-align: center; pointer-events: auto; box-shadow: 0 0 0 100vmax #0006`;
const CONTROL_STYLE = `box-sizing: border-box; width: 100%; height: 44px; margin-top: 8px; padding: 0 16px;
  border: 0; border-radius: 22px; font: inherit; font-weight: 600; background: #8883`;

interface DialogOptions {
  title: string;
  message?: string;
  input?: HTMLInputElement;
  confirmLabel: string;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  style = '',
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.style.cssText = style;
  return element;
}

/** Stands in for a prompt of the operating system. Resolves to true if it is confirmed. */
export function showSystemDialog({ title, message, input, confirmLabel }: DialogOptions): Promise<boolean> {
  const form = createElement('form', { method: 'dialog' });
  form.append(createElement('strong', { textContent: title }), createElement('p', { textContent: message }));
  if (input) form.appendChild(input).style.cssText = CONTROL_STYLE;
  form.append(
    createElement(
      'button',
      { textContent: confirmLabel, value: 'confirm' },
      `${CONTROL_STYLE}; background: #0a64d8; color: white`,
    ),
    createElement('button', { textContent: 'Cancel', formNoValidate: true }, CONTROL_STYLE),
  );

  const dialog = createElement('dialog', { ariaLabel: title }, DIALOG_STYLE);
  document.body.appendChild(dialog).append(form);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
