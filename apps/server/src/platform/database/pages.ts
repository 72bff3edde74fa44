/** Cuts rows that were read with a limit of `size + 1` into a page, and the cursor of the next. */
export function toPage<Row extends { id: unknown }>(rows: Row[], size: number) {
  const page = rows.slice(0, size);
  const nextCursor: Row['id'] | null = rows.length > size ? page.at(-1)?.id : null;
  return { page, nextCursor };
}
