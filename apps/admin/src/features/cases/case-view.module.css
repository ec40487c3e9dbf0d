.case {
  display: grid;
  grid-template: 'evidence' 'decision' 'timeline' / minmax(0, 1fr);
  align-items: start;
  gap: var(--gap) var(--gutter);
}
.evidence {
  grid-area: evidence;
}
.decision {
  --card-padding: 20px;
  grid-area: decision;
}
.timeline {
  grid-area: timeline;
}
.backLink {
  display: flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  min-height: var(--target-size);
  margin-top: -12px;
  color: var(--accent);
  font: var(--font-label);
}
@container case (width >= 720px) {
  .case {
    grid-template: 'evidence decision' auto 'timeline decision' 1fr / minmax(0, 1fr) 292px;
  }
}
@media (width >= 1100px) {
  .backLink {
    display: none;
  }
}
