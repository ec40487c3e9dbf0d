.sidebar {
  position: sticky;
  top: 0;
  display: grid;
  grid-template: 'logo' auto 'navigation' 1fr 'account' auto / minmax(0, 1fr);
  height: 100dvh;
  padding: 14px;
  overflow-y: auto;
}
.skipLink {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
  padding: 12px 18px;
  border-radius: var(--radius-full);
  background: var(--primary);
  color: var(--on-primary);
  font: var(--font-label);
  &:not(:focus) {
    translate: 0 -80px;
  }
}
.logo {
  grid-area: logo;
  padding: 12px 12px 22px;
}
.navigation {
  display: flex;
  flex-direction: column;
  grid-area: navigation;
  gap: 2px;
}
.link {
  display: flex;
  align-items: center;
  gap: var(--gap);
  min-height: var(--target-size);
  padding: 0 12px;
  border-radius: var(--radius-control);
  font: var(--font-label);
  white-space: nowrap;
  transition: background var(--duration-press);
  &:hover {
    background: var(--inset);
  }
  &[aria-current] {
    background: var(--accent-tint);
    color: var(--accent);
  }
}
.count {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}
.account {
  grid-area: account;
  padding-left: 12px;
  & p {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
@media (width < 800px) {
  .sidebar {
    position: static;
    grid-template: 'logo account' 'navigation navigation' / auto minmax(0, 1fr);
    height: auto;
    padding: 8px;
  }
  .logo {
    padding: 8px;
  }
  .navigation {
    display: grid;
    grid-template-columns: repeat(6, 1fr);
  }
  .link {
    position: relative;
    flex-direction: column;
    justify-content: center;
    gap: 3px;
    padding: 6px 4px;
    font: var(--font-pill);
  }
  .count {
    position: absolute;
    top: 7px;
    left: calc(50% + 14px);
  }
  .sidebar .account {
    justify-content: end;
  }
}
@media (width < 660px) {
  .navigation {
    grid-template-columns: repeat(3, 1fr);
  }
}
