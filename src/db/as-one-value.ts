import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

function asJson(field: SQL | SQLiteColumn): SQL | SQLiteColumn {
  const type = 'dataType' in field && field.dataType;
  if (type === 'boolean') return sql`json(iif(${field}, 'true', 'false'))`;
  return type === 'json' ? sql`json(${field})` : field;
}

/** Selects many fields as one JSON value. For a long list, passing and mapping each field costs more than the query. */
export function asOneValue<Row>(fields: Record<keyof Row, SQL | SQLiteColumn>): SQL<Row> {
  const pairs = Object.entries<SQL | SQLiteColumn>(fields).map(([name, field]) => sql`${name}, ${asJson(field)}`);
  return sql`json_object(${sql.join(pairs, sql`, `)})`.mapWith((text: string) => JSON.parse(text) as Row);
}
