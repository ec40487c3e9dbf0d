.pill,
.avatar,
.notice {
  background: var(--tone-tint);
  color: var(--tone);
}
.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  width: fit-content;
  padding: 5px 10px;
  border-radius: var(--radius-full);
  font: var(--font-pill);
  white-space: nowrap;
  &::before {
    content: '';
    width: 6px;
    height: 6px;
    border-radius: inherit;
    background: currentColor;
  }
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--avatar-size, 40px);
  height: var(--avatar-size, 40px);
  border-radius: var(--radius-full);
  font: var(--font-row-title);
  & svg {
    width: 48%;
    height: 48%;
  }
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--radius-notice);
  font: var(--font-caption);
  text-align: start;
}
.noticeBody {
  min-width: 0;
}
.noticeTitle {
  font: var(--font-row-title);
}
