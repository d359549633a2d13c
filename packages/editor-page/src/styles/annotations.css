.inline-value,
.bubble-row {
  text-indent: 0;
  -webkit-user-select: none;
  user-select: none;
}

/* A row stays in view while long lines scroll sideways. */
.value-row,
.bubble-row {
  position: sticky;
  left: var(--gutter-width);
  box-sizing: border-box;
  width: var(--code-width);
  white-space: normal;
}

.inline-value {
  /* A tap in the gap places the cursor at the end of the line. */
  margin-left: 12px;
  padding: 3px 8px 3px 0;
  margin-right: -8px;
  color: var(--inlineValueForeground);
  font-size: 0.9em;
  cursor: pointer;
  transition: opacity 200ms;
}

/* As dim as a contrast of 4.5 allows. */
.is-stale .inline-value {
  font-style: italic;
  opacity: 0.73;
}

.is-stale[data-color-scheme='light'] .inline-value {
  opacity: 0.9;
}

.value-row {
  padding: 0 8px 0 calc(8px + var(--indent) + 2ch);
  overflow-wrap: anywhere;
}

.value-row .inline-value {
  margin: 0;
  padding: 0;
  white-space: pre-wrap;
}

/* An elbow that leads from the line to its value. */
.value-row .inline-value::before {
  content: '';
  display: inline-block;
  width: 0.8ch;
  height: 0.6em;
  margin: 0 0.9ch 0.3em -1.8ch;
  border: solid var(--checkboxBorderColor);
  border-width: 0 0 1px 1px;
  border-bottom-left-radius: 4px;
}

.is-error,
.has-error {
  --tone-foreground: var(--errorForeground);
  --tone-background: var(--errorBackground);
}

.is-warning,
.has-warning {
  --tone-foreground: var(--warningForeground);
  --tone-background: var(--warningBackground);
}

.is-info {
  --tone-foreground: var(--checkboxBorderColor);
}

.has-error,
.has-warning {
  box-shadow: inset 3px 0 var(--tone-foreground);
}

.underline {
  text-decoration: underline wavy var(--tone-foreground) 1px;
  text-decoration-skip-ink: none;
  text-underline-offset: 3px;
}

.bubble-row {
  padding: 4px 12px 6px 0;
}

.bubble {
  display: flex;
  gap: 8px;
  width: fit-content;
  max-width: 560px;
  padding: 0 12px 0 10px;
  border-radius: 12px;
  background: var(--tone-background);
  color: var(--tone-foreground);
  font: var(--text-size) / 1.35 var(--text-font);
}

.bubble-icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  margin-top: 9px;
  border-radius: 50%;
  background: var(--tone-foreground);
  color: var(--tone-background);
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
}

.is-warning .bubble-icon {
  border-radius: 0;
  clip-path: polygon(50% -8%, 106% 100%, -6% 100%);
  line-height: 1.4;
}

.bubble-body {
  min-width: 0;
}

/* F# type errors run to many lines. A tap shows the rest. */
.bubble-text {
  display: -webkit-box;
  margin: 8px 0;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 5;
}

.bubble-text.is-expanded {
  -webkit-line-clamp: none;
  white-space: pre-wrap;
}

.bubble-code {
  color: var(--secondaryForeground);
  font: 0.85em var(--code-font);
  font-variant-ligatures: none;
  white-space: nowrap;
}

.bubble-link {
  display: block;
  width: 100%;
  min-height: 44px;
  border-top: 0.5px solid var(--outlineColor);
  color: var(--secondaryForeground);
  font-family: var(--code-font);
  font-size: 0.92em;
  overflow-wrap: anywhere;
  text-align: left;
}

/* A capsule of 32 inside a target of 44. */
.bubble-fix {
  min-height: 44px;
  margin: -6px 6px 4px 0;
  padding: 0 14px;
  border: solid transparent;
  border-width: 6px 0;
  border-radius: 16px / 22px;
  background: padding-box var(--primaryButtonBackground);
  color: var(--primaryButtonForeground);
  font-weight: 600;
}

.active-number {
  /* `touch-action` has no effect on an inline element. */
  display: inline-block;
  text-indent: 0;
  border-radius: 4px;
  background: var(--warningBackground);
  outline: 2px solid var(--warningBackground);
  cursor: ew-resize;
  touch-action: pan-y;
}

@media (prefers-reduced-motion: reduce) {
  .inline-value {
    transition: none;
  }
}
