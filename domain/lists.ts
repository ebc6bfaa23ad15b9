/** Replaces the row that has the same `key`, or adds it at the end. */
export function upsert<Row>(rows: readonly Row[], row: Row, key: keyof Row): Row[] {
  return rows.some((other) => other[key] === row[key])
    ? rows.map((other) => (other[key] === row[key] ? row : other))
    : [...rows, row];
}

/** A stable ascending sort that leaves `rows` as it was. */
export function sortedBy<Row>(rows: readonly Row[], rank: (row: Row) => number | string): Row[] {
  return rows
    .map((row) => ({ row, rank: rank(row) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : a.rank > b.rank ? 1 : 0))
    .map(({ row }) => row);
}

/** "a", "a and b", "a, b and c". */
export function joinWithAnd(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Gives back the same array where nothing is dropped, so that nothing is saved or drawn again. */
export function without<Row>(rows: Row[], drop: (row: Row) => boolean): Row[] {
  return rows.some(drop) ? rows.filter((row) => !drop(row)) : rows;
}
