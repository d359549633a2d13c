import { WidgetType } from '@codemirror/view';
import type { EditorView } from '@codemirror/view';
import type { Diagnostic } from '@twosharp/protocol';

import { createButton, createElement } from '../dom';

export interface BubbleAction {
  title: string;
  /** `offset` is the current position of the bubble, at the end of its line. */
  run: (view: EditorView, offset: number) => void;
}

interface BubbleContent {
  severity: Diagnostic['severity'];
  message: string;
  code: string;
  /** Rows beneath the message, such as stack frames. */
  links: BubbleAction[];
  fixes: BubbleAction[];
}

const SEVERITY_LABELS = { error: 'Error', warning: 'Warning', info: 'Note' };

export class BubbleWidget extends WidgetType {
  /** `key` is equal for widgets that look and act the same. */
  constructor(
    readonly content: BubbleContent,
    readonly key: string,
  ) {
    super();
  }

  override eq(other: BubbleWidget): boolean {
    return other.key === this.key;
  }

  override get estimatedHeight(): number {
    return 44;
  }

  toDOM(view: EditorView): HTMLElement {
    const { severity, message, code, links, fixes } = this.content;
    const row = createElement('div', 'bubble-row');
    const createAction = (className: string, { title, run }: BubbleAction) =>
      createButton(className, title, () => run(view, view.posAtDOM(row)));

    const icon = createElement('span', 'bubble-icon', '!');
    icon.setAttribute('role', 'img');
    icon.setAttribute('aria-label', SEVERITY_LABELS[severity]);

    const text = createElement(
      'div',
      'bubble-text',
      createElement('span', 'bubble-message', message),
      ' ',
      createElement('span', 'bubble-code', code),
    );
    text.addEventListener('mousedown', (event) => event.preventDefault());
    text.addEventListener('click', () => {
      text.classList.toggle('is-expanded');
      view.requestMeasure();
    });

    const body = createElement(
      'div',
      'bubble-body',
      text,
      ...links.map((link) => createAction('bubble-link', link)),
      ...fixes.map((fix) => createAction('bubble-fix', fix)),
    );
    row.append(createElement('div', `bubble is-${severity}`, icon, body));
    return row;
  }
}
