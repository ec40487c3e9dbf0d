.figure {
  container-type: inline-size;
  color: var(--text-secondary);
  font: var(--font-card-title);
}
.value {
  margin-right: 2px;
  color: var(--text);
  font: var(--font-amount);
  font-size: min(2.5rem, 165cqi / var(--character-count));
  letter-spacing: -0.03em;
}
