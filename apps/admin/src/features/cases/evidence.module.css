.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(68px, 1fr));
  gap: 8px;
  margin-top: auto;
}
.tile {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  max-width: 160px;
  height: 92px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--inset);
  transition:
    opacity var(--duration-press),
    scale var(--duration-press);
  &:hover {
    opacity: 0.85;
  }
  &:active {
    scale: 0.98;
  }
  & img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}
.fileName {
  max-width: 100%;
  padding: 0 4px;
  overflow: hidden;
  color: var(--text-secondary);
  font: var(--font-caption);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.viewport {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  padding: var(--gap);
  overflow: auto;
  border-radius: var(--radius-notice);
  background: var(--inset);
}
.image {
  flex: none;
  margin: auto;
}
.fitted {
  max-width: 100%;
  max-height: 100%;
  object-fit: contain;
}
.pdfDocument {
  display: grid;
  justify-content: safe center;
  gap: var(--gap);
}
