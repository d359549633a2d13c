body .cm-editor {
  .cm-tooltip {
    box-sizing: border-box;
    overflow: hidden;
    border: 0.5px solid var(--outlineColor);
    border-radius: 18px;
    background: var(--groupBackground);
    box-shadow: 0 6px 24px var(--backdropColor);
    font: var(--text-size) / 1.25 var(--text-font);
    font-variant-ligatures: none;
    -webkit-user-select: none;
    user-select: none;
    -webkit-touch-callout: none;
  }

  .cm-tooltip.cm-tooltip-autocomplete {
    --row-height: max(44px, 3.3em);

    > ul {
      width: min(100vw - 18px, 40em);
      max-width: none;
      max-height: calc(5 * var(--row-height));
      overscroll-behavior: contain;
      font-family: inherit;
      scrollbar-width: none;

      > li {
        padding: 0;
        content-visibility: auto;
        contain-intrinsic-height: var(--row-height);
      }

      > li[aria-selected],
      > li:active {
        background: var(--selectionBackground);
      }
    }
  }

  .cm-tooltip.number-dial {
    border-radius: 22px;
  }
}

/* A row draws its own label and detail. */
.cm-completionLabel,
.cm-completionDetail {
  display: none;
}

.completion-row {
  display: flex;
  align-items: center;
  gap: 10px;
  height: var(--row-height);
  padding: 0 12px 0 10px;
}

.completion-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 7px;
  background: var(--controlBackground);
  font-family: var(--code-font);
}

.completion-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1px;
  min-width: 0;
}

.completion-heading {
  display: flex;
  align-items: baseline;
  gap: 8px;
  font-family: var(--code-font);
}

.completion-label {
  color: var(--defaultForeground);
  font-size: 1.08em;
}

.completion-label,
.completion-signature,
.completion-summary,
.signature-summary {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.completion-signature {
  flex: 1;
}

.completion-signature,
.completion-overloads {
  color: var(--tertiaryForeground);
  font-size: 0.85em;
}

.completion-summary,
.signature-summary {
  color: var(--secondaryForeground);
  font-size: 0.92em;
}

.signature-help {
  display: flex;
  width: max-content;
  max-width: min(100vw - 16px, 40em);
}

/* Above a keyboard both cards would need the same space, and the completion list is the more urgent. */
@media (max-height: 480px) {
  .has-completions .signature-help {
    display: none;
  }
}

.signature-text {
  min-width: 0;
  padding: 8px 14px;
}

.signature-code {
  color: var(--tertiaryForeground);
  font-family: var(--code-font);
  font-size: 0.92em;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

.signature-parameter {
  background: none;
  color: var(--syntaxParameter);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.signature-overload {
  flex: none;
  min-width: 48px;
  min-height: 44px;
  padding: 0 6px;
  border-left: 0.5px solid var(--outlineColor);
  font-size: 0.92em;
}

.number-dial {
  display: flex;
}

.number-step {
  width: 44px;
  height: 44px;
  color: var(--defaultForeground);
  font-size: 20px;
}

.number-ruler {
  display: grid;
  place-items: center;
  width: 96px;
  padding-bottom: 10px;
  background: linear-gradient(90deg, var(--checkboxBorderColor) 1px, transparent 1px) 4px 29px / 8px 7px
    repeat-x;
  font-size: 12px;
  cursor: ew-resize;
  touch-action: none;
}
