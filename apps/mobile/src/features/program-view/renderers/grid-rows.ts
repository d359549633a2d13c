export interface GridCell {
  /** Null for the empty remainder of a row. */
  id: number | null;
  span: number;
}

/** Fills rows of `columnCount` columns in order. A cell that does not fit starts the next row. */
export function arrangeGridRows(cells: readonly GridCell[], columnCount: number): GridCell[][] {
  const rows: GridCell[][] = [];
  let freeColumnCount = 0;

  function padRow(): void {
    if (freeColumnCount > 0) rows.at(-1)?.push({ id: null, span: freeColumnCount });
  }

  for (const cell of cells) {
    const span = Math.min(cell.span, columnCount);
    if (span > freeColumnCount) {
      padRow();
      rows.push([]);
      freeColumnCount = columnCount;
    }
    rows.at(-1)?.push({ id: cell.id, span });
    freeColumnCount -= span;
  }
  padRow();
  return rows;
}
