.dialog {
  --surface: var(--inset);
  --dialog-padding: clamp(16px, 4vw, 24px);
  max-width: calc(100vw - 24px);
  max-height: calc(100dvh - 32px);
  padding: var(--dialog-padding);
  border: 0;
  border-radius: var(--radius-hero);
  background: var(--card);
  color: var(--text);
  font: var(--font-body);
  overscroll-behavior: contain;
  scroll-padding-bottom: 96px;
  &[open] {
    display: flex;
    flex-direction: column;
    gap: var(--card-padding);
    animation: enter var(--duration-enter);
  }
  &::backdrop {
    background: var(--backdrop);
  }
}
.small {
  width: 460px;
}
.medium {
  width: 640px;
}
.large {
  width: 1000px;
  height: 100dvh;
}
.title {
  padding-right: var(--target-size);
  font: var(--font-dialog-title);
  letter-spacing: -0.01em;
}
.close {
  position: absolute;
  top: calc(var(--dialog-padding) - 9px);
  right: calc(var(--dialog-padding) - 10px);
}
.actions {
  position: sticky;
  bottom: calc(-1 * var(--dialog-padding));
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin: 0 calc(-1 * var(--dialog-padding)) calc(-1 * var(--dialog-padding));
  padding: 8px var(--dialog-padding) var(--dialog-padding);
  background: var(--card);
  & > * {
    flex: 1 1 auto;
  }
}
@keyframes enter {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}
