import type { KeyboardEvent } from 'react';

const OFFSETS_BY_KEY: Record<string, [rowOffset: number, cellOffset: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/** Moves the focus to the input of the adjacent table cell when an arrow key is pressed. */
export function moveCellFocus(event: KeyboardEvent<HTMLTableCellElement>): void {
  const offsets = OFFSETS_BY_KEY[event.key];
  const cell = event.currentTarget;
  const row = cell.closest('tr');
  if (!offsets || !row) return;

  event.preventDefault();
  const [rowOffset, cellOffset] = offsets;
  const targetRow = cell.closest('table')?.rows[row.rowIndex + rowOffset];
  targetRow?.cells[cell.cellIndex + cellOffset]?.querySelector('input')?.focus();
}
