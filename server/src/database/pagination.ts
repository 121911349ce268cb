import { idSchema, type Page, type PageQuery } from '@komadome/core';
import { ApiError } from '../support/ApiError';
import type { ColumnName, Table, Where } from './Table';

function parseCursor(cursor: string): [Date, string] {
  const [, epochMs, id] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  const parsedId = idSchema.safeParse(id);
  if (!parsedId.success) {
    throw new ApiError('invalid_cursor');
  }
  return [new Date(Number(epochMs)), parsedId.data];
}

/** Returns one keyset page in descending order of timeColumn and id. */
export async function findPage<Row extends { id: string }>(
  table: Table<Row>,
  where: NoInfer<Where<Row>>,
  timeColumn: NoInfer<ColumnName<Row>>,
  { cursor, limit }: PageQuery
): Promise<Page<Row>> {
  const rows = await table.findMany(where, {
    orderBy: [timeColumn, 'id'],
    direction: 'desc',
    startAfter: cursor ? parseCursor(cursor) : undefined,
    limit: limit + 1,
  });
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? `${Number(lastRow[timeColumn])}_${lastRow.id}` : null,
  };
}

/** For an order that no index has. listFirstItems returns the list's first count items or more, or all when it has fewer. */
export async function findOffsetPage<Item>(
  { cursor, limit }: PageQuery,
  listFirstItems: (count: number) => Promise<Item[]>
): Promise<Page<Item>> {
  if (cursor && !/^\d{1,6}$/.test(cursor)) {
    throw new ApiError('invalid_cursor');
  }
  const endIndex = Number(cursor ?? 0) + limit;
  const items = await listFirstItems(endIndex + 1);
  return {
    items: items.slice(endIndex - limit, endIndex),
    nextCursor: items.length > endIndex ? String(endIndex) : null,
  };
}

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  toItem: (row: Row) => Item
): Page<Item> {
  return { items: items.map(toItem), nextCursor };
}

export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
