/** Creates an element. A string child becomes a text node, never markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children);
  return element;
}

/** Creates a button that leaves the focus, and so the on-screen keyboard, with the code. */
export function createButton(className: string, text: string, onPress: () => void): HTMLButtonElement {
  const button = createElement('button', className, text);
  button.addEventListener('mousedown', (event) => event.preventDefault());
  button.addEventListener('click', onPress);
  return button;
}
