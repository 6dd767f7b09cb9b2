import type { Confirmation } from '@/platform/types';

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return parent.appendChild(Object.assign(document.createElement(tag), properties));
}

export function confirm(confirmation: Confirmation): Promise<boolean> {
  const dialog = appendElement(document.body, 'dialog', {
    className: 'confirm-dialog',
    role: 'alertdialog',
    ariaLabel: confirmation.title,
  });
  appendElement(dialog, 'h2', { textContent: confirmation.title });
  appendElement(dialog, 'p', { textContent: confirmation.message ?? '' });
  const form = appendElement(dialog, 'form', { method: 'dialog' });
  appendElement(form, 'button', { textContent: confirmation.cancelLabel });
  appendElement(form, 'button', {
    textContent: confirmation.confirmLabel,
    value: 'confirm',
    className: confirmation.isDestructive ? 'destructive' : '',
  });
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
