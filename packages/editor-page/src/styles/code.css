@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-style: italic;
  src: url('@expo-google-fonts/jetbrains-mono/400Regular_Italic/JetBrainsMono_400Regular_Italic.ttf');
}

/* The page never scrolls: the editor inside it does. A height in `vh` would break that on iOS. */
html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

body {
  --code-font: 'JetBrains Mono', monospace;
  --text-font: -apple-system, Roboto, system-ui, sans-serif;
  /* Prose in bubbles and cards grows with the code, within bounds. */
  --text-size: clamp(12px, var(--font-size) - 1px, 20px);
  background: var(--editorBackground);
  color: var(--secondaryForeground);
  /* A ligature would draw `=>` as one arrow, which hides what a learner must type. */
  font-variant-ligatures: none;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

/* `body` and the editor's class raise the specificity of these rules above CodeMirror's base theme. */
body .cm-editor {
  position: absolute !important;
  inset: 0;
  font-size: var(--font-size);

  &.cm-focused {
    outline: none;
  }

  .cm-scroller {
    font-family: var(--code-font);
    line-height: 1.6;
    overscroll-behavior: none;
    scrollbar-width: thin;
    scrollbar-color: var(--outlineColor) transparent;
  }

  .cm-content {
    padding: 10px 0 96px;
    caret-color: var(--syntaxKeyword);
  }

  .cm-line {
    padding: 0 8px 0 calc(8px + var(--hanging-indent, 0px));
    text-indent: calc(-1 * var(--hanging-indent, 0px));
  }

  .cm-gutters {
    border: 0;
    background: var(--editorBackground);
    color: var(--tertiaryForeground);
  }

  .cm-lineNumbers .cm-gutterElement {
    min-width: 32px;
    padding: 0 4px 0 8px;
    font-size: 0.8em;
    line-height: 2;
  }

  .cm-activeLine,
  .cm-activeLineGutter {
    background: none;
  }

  .cm-activeLineGutter {
    color: var(--defaultForeground);
  }

  .cm-activeLine {
    background: var(--panelBackground);
  }

  &.cm-focused .cm-matchingBracket {
    border-radius: 3px;
    background: var(--selectionBackground);
    color: var(--defaultForeground);
  }

  &.cm-focused .cm-nonmatchingBracket {
    background: none;
  }

  .cm-searchMatch,
  .cm-snippetField {
    border-radius: 3px;
    background: var(--selectionBackground);
    outline: 1px solid var(--outlineColor);
  }

  .cm-searchMatch-selected {
    background: var(--warningBackground);
    outline-color: var(--warningForeground);
  }

  .cm-placeholder {
    color: var(--tertiaryForeground);
    font-style: italic;
    text-indent: 0;
  }

  .cm-specialChar {
    color: var(--errorForeground);
  }

  .cm-panels {
    display: none;
  }
}

/* A zero-width space that is not part of the text. */
.break-after::after {
  content: '\200b';
}

::selection {
  background: var(--selectionBackground);
}

.syntax-keyword {
  color: var(--syntaxKeyword);
}

.syntax-type {
  color: var(--syntaxType);
}

.syntax-method {
  color: var(--syntaxMethod);
}

.syntax-property {
  color: var(--syntaxProperty);
}

.syntax-local {
  color: var(--syntaxLocal);
}

.syntax-parameter {
  color: var(--syntaxParameter);
}

.syntax-string {
  color: var(--syntaxString);
}

.syntax-number {
  color: var(--syntaxNumber);
}

.syntax-comment {
  color: var(--syntaxComment);
  font-style: italic;
}
