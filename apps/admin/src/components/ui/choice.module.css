.target {
  display: inline-grid;
  place-items: center;
  min-width: var(--target-size);
  height: var(--target-size);
  vertical-align: middle;
  cursor: pointer;
}
.checkbox,
.radio,
.switch {
  flex: none;
  appearance: none;
  cursor: pointer;
  transition: background var(--duration-press);
}
.checkbox,
.radio {
  display: grid;
  place-items: center;
  width: 20px;
  height: 20px;
  border: 1.5px solid var(--control-border);
}
.checkbox {
  border-radius: 6px;
  &:checked {
    border-color: var(--accent);
    background: var(--accent);
  }
  &:checked::before {
    content: '';
    width: 6px;
    height: 11px;
    margin-top: -2px;
    border: solid var(--card);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
  }
}
.radio {
  border-radius: var(--radius-full);
  &:checked {
    border-color: var(--accent);
  }
  &:checked::before {
    content: '';
    width: 10px;
    height: 10px;
    border-radius: inherit;
    background: var(--accent);
  }
}
.switch {
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: var(--radius-full);
  background: var(--control-border);
  &::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: inherit;
    background: var(--card);
    transition: translate var(--duration-press);
  }
  &:checked {
    background: var(--accent);
  }
  &:checked::before {
    translate: 16px;
  }
}
.row,
.radioCard,
.chip {
  display: flex;
  align-items: center;
  background: var(--inset);
  cursor: pointer;
}
.row,
.radioCard {
  gap: var(--gap);
  padding: 14px 16px;
  border-radius: var(--radius-notice);
}
.chip {
  gap: 8px;
  min-height: var(--target-size);
  padding: 0 16px 0 12px;
  border-radius: var(--radius-full);
  font: var(--font-label);
}
.radioCard:has(:checked),
.chip:has(:checked) {
  background: var(--accent-tint);
  color: var(--accent);
}
.text {
  display: grid;
  flex: 1;
}
.legend {
  margin-bottom: 6px;
  font: var(--font-label);
}
