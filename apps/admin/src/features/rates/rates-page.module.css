.assets {
  --column-width: 320px;
  align-items: start;
}
.script {
  margin: 0;
  padding: var(--card-padding);
  border-radius: var(--radius-control);
  background: var(--inset);
  font: var(--font-code);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
