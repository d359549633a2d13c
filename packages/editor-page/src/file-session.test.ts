import { undo } from '@codemirror/commands';
import { EditorView } from '@codemirror/view';
import { describe, expect, test } from 'vitest';

import { inlineValues } from './annotations/inline-values';
import { createAnchors } from './annotations/line-annotations';
import { createSemanticTokenEffect, getSemanticDecorations } from './annotations/semantic-colors';
import { AppConnection } from './app-connection';
import { getExtensions } from './extensions';
import { FileSession } from './file-session';

function openFile(text) {
  const events = [];
  const command = { fileId: 'a', loadId: 1, language: 'csharp', text, cursor: { line: 1, column: 1 } };
  const session = new FileSession(command, getExtensions('csharp'), new AppConnection((e) => events.push(e)));
  const update = (spec) => session.commit(session.state.update(spec));
  return {
    session,
    update,
    reload: (newText) => update(session.reload({ ...command, loadId: 2, text: newText })),
    edit: (from, to, insert) => update({ changes: { from, to, insert } }),
    getChangeEvents: () => events.filter(({ type }) => type === 'changed'),
    setValues(revision, values) {
      const { doc, changes } = session.getRevision(revision);
      update({ effects: inlineValues.setAnchors.of(createAnchors(values, doc, changes)) });
    },
    /** Returns each shown value with the text of the line that it follows. */
    getValues() {
      const values = [];
      const { state } = session;
      for (const decorations of state.facet(EditorView.decorations)) {
        decorations.between?.(0, state.doc.length, (from, _to, { spec }) => {
          const line = state.doc.lineAt(from);
          if (spec.widget?.value && from === line.to) values.push([line.text, spec.widget.value.text]);
        });
      }
      return values;
    },
  };
}

describe('changes', () => {
  test('a keystroke sends only its edit', () => {
    const file = openFile('a\nb\n');
    file.edit(3, 3, 'c');
    const changes = [{ from: 3, to: 3, text: 'c' }];
    expect(file.getChangeEvents()).toEqual([
      { type: 'changed', fileId: 'a', loadId: 1, changes, isLive: false },
    ]);
  });

  test('a reload is not echoed, and can be undone', () => {
    const file = openFile('one two');
    file.reload('one 2');
    expect(file.getChangeEvents()).toEqual([]);
    undo({ state: file.session.state, dispatch: (transaction) => file.session.commit(transaction) });
    expect(file.getChangeEvents()).toMatchObject([{ loadId: 2, changes: [{ from: 4, text: 'two' }] }]);
  });

  test('edits for an earlier revision apply where their text has moved', () => {
    const file = openFile('var a = 1;');
    file.edit(0, 0, '// note\n');
    const edits = [{ line: 1, column: 5, endLine: 1, endColumn: 6, text: 'b' }];
    file.update(file.session.createEditTransaction(0, edits));
    expect(file.session.state.doc.toString()).toBe('// note\nvar b = 1;');
  });
});

describe('inline values', () => {
  const values = [
    { line: 1, text: '1' },
    { line: 2, text: '2' },
  ];

  test.each([
    ['a line break before the line', [0, 0, '\n'], { 'a();': '1', 'b();': '2' }],
    ['a line break after the line', [4, 4, '\nc();'], { 'a();': '1', 'b();': '2' }],
    ['text typed at the end of the line', [4, 4, ' //'], { 'a(); //': '1', 'b();': '2' }],
    ['a line break inside the line', [2, 2, '\n'], { 'a(': '1', 'b();': '2' }],
    ['the deletion of the line', [0, 5, ''], { 'b();': '2' }],
    ['the replacement of the whole text', [0, 9, 'c();\nd();'], {}],
  ])('follow their lines through %s', (_name, change, expected) => {
    const file = openFile('a();\nb();');
    file.setValues(0, values);
    file.edit(...change);
    expect(Object.fromEntries(file.getValues())).toEqual(expected);
  });

  test('follow the edits made while the build was under way', () => {
    const file = openFile('a();\nb();');
    file.edit(0, 0, 'x();\n');
    file.edit(10, 10, 'y();\n');
    file.setValues(0, values);
    expect(Object.fromEntries(file.getValues())).toEqual({ 'a();': '1', 'b();': '2' });
  });
});

describe('semantic colours', () => {
  function getColors(change) {
    const file = openFile('F(size);');
    const { doc, changes } = file.session.getRevision(0);
    const tokens = [{ line: 1, column: 3, length: 4, kind: 'parameter' }];
    file.update({ effects: createSemanticTokenEffect(tokens, doc, changes) });
    file.edit(...change);
    const { state } = file.session;
    const colors = [];
    getSemanticDecorations(state, [{ from: 0, to: state.doc.length }]).between(
      0,
      100,
      (from, to, { spec }) => {
        colors.push(`${state.sliceDoc(from, to)} ${spec.class}`);
      },
    );
    return colors;
  }

  test('a name keeps its colour while it grows', () => {
    expect(getColors([6, 6, 's'])).toEqual(['sizes syntax-parameter']);
  });

  test('a known name is coloured as soon as it is typed', () => {
    expect(getColors([6, 6, ', size'])).toEqual(['size syntax-parameter', 'size syntax-parameter']);
  });

  test('a line loses its colours when it becomes a comment', () => {
    expect(getColors([0, 0, '// '])).toEqual([]);
  });
});
