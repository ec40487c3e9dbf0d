.pageTitle {
  font: var(--font-page-title);
  letter-spacing: -0.02em;
}
.cardTitle {
  font: var(--font-card-title);
}
.rowTitle {
  font: var(--font-row-title);
}
.secondary {
  color: var(--text-secondary);
  font: var(--font-body);
}
.caption {
  color: var(--text-secondary);
  font: var(--font-caption);
}
.section {
  padding: 8px 4px 0;
  color: var(--text-secondary);
  font: var(--font-section);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.userText {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
