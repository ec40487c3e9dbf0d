/** Selects the `--tone` and `--tone-tint` colors of theme.css through the `data-tone` attribute. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
