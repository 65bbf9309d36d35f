import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export function jsonBoolean(condition: SQL | SQLiteColumn): SQL {
  return sql`json(iif(${condition}, 'true', 'false'))`;
}

/** Selects many fields as one JSON value. For a long list, passing and mapping each field costs more than the query. */
export function asOneValue<Row>(fields: Record<keyof Row, SQL | SQLiteColumn>): SQL<Row> {
  const pairs = Object.entries<SQL | SQLiteColumn>(fields).map(
    ([name, field]) =>
      sql`${name}, ${'dataType' in field && field.dataType === 'boolean' ? jsonBoolean(field) : field}`,
  );
  return sql`json_object(${sql.join(pairs, sql`, `)})`.mapWith((text: string) => JSON.parse(text) as Row);
}
