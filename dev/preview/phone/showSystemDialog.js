function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows a dialog like the phone's own, and resolves to whether it was confirmed. */
export function showSystemDialog({
  title, message = '', imageUrl, confirmLabel, cancelLabel, isDestructive,
}) {
  const dialog = createElement('dialog', { className: 'system', role: 'alertdialog', ariaLabel: title }, [
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: message }),
    ...(imageUrl ? [createElement('img', { src: imageUrl, alt: 'Shared image' })] : []),
    createElement('form', { method: 'dialog' }, [
      createElement('button', { value: 'cancel', textContent: cancelLabel }),
      createElement('button', {
        value: 'confirm', textContent: confirmLabel, className: isDestructive ? 'destructive' : '',
      }),
    ]),
  ]);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
