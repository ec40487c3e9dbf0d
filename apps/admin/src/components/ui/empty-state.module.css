.emptyState {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 64px var(--gutter) 40px;
  text-align: center;
}
.rings {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 40px;
  border-radius: var(--radius-full);
  background: var(--fill);
  box-shadow:
    0 0 0 14px color-mix(in srgb, var(--fill) 55%, transparent),
    0 0 0 28px color-mix(in srgb, var(--fill) 30%, transparent);
}
.description {
  max-width: min(44ch, 100%);
  margin-bottom: 10px;
  text-wrap: balance;
}
