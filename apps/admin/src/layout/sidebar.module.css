.sidebar {
  position: sticky;
  top: 0;
  display: grid;
  grid-template: 'logo' auto 'navigation' 1fr 'account' auto / minmax(0, 1fr);
  height: 100dvh;
  padding: 14px;
  overflow-y: auto;
  background: var(--card);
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
    padding: 8px 12px;
  }
  .navigation {
    flex-flow: row wrap;
  }
  .link {
    gap: 6px;
  }
  .sidebar .account {
    justify-content: end;
  }
}
