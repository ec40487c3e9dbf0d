.editor {
  padding-bottom: 96px;
}
.saveBar {
  position: fixed;
  right: var(--gutter);
  bottom: var(--gutter);
  left: var(--gutter);
  z-index: 3;
  justify-content: center;
  width: fit-content;
  margin-inline: auto;
  padding: 10px;
  border-radius: 32px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--fill),
    0 8px 32px -8px var(--backdrop);
  animation: enter var(--duration-enter);
  & p {
    padding-inline: 14px;
  }
}
@keyframes enter {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}
