.spinner {
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: var(--radius-full);
  animation: rotate 800ms linear infinite;
}
@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
