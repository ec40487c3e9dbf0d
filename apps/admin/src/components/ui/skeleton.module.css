.block {
  border-radius: var(--radius-card);
  background: var(--fill);
  animation: pulse 900ms ease-in-out infinite alternate;
}
@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
