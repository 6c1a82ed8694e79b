.hardware > * + * {
  margin-top: 8px;
}

.hardware select {
  padding: 4px;
  font: inherit;
}

.hardware input[type='range'] {
  flex: 1;
}

.hardware .presets {
  display: flex;
  gap: 6px;
}

.receipt {
  width: fit-content;
  margin: 12px auto 0;
  padding: 14px 12px 8px;
  background: #fffef9;
  box-shadow: 0 1px 6px #0004;
}

.receipt svg {
  display: block;
  margin-bottom: 10px;
  overflow: visible;
}

.receipt text {
  font-family: 'Noto Sans Mono CJK SC', Consolas, Menlo, monospace;
  text-anchor: middle;
  white-space: pre;
}
