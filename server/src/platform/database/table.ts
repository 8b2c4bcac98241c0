import type { EditTimes } from '@branchline/domain/core/merge';
import type { ColumnType, Generated } from 'kysely';

/** Every table, by name. Each file in `tables/` adds its own through declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

type JsonColumn<Value, Optional> = ColumnType<
  Value,
  string | Extract<Value, null> | Optional,
  string | Extract<Value, null>
>;

/**
 * A table that stores a domain record. `Defaulted` columns may be left out of an insert;
 * `Json` columns are read as values and written with `JSON.stringify`.
 */
export type TableOf<Row, Defaulted extends keyof Row = never, Json extends keyof Row = never> = {
  [Column in Exclude<keyof Row, 'orgId'>]: Column extends Json
    ? JsonColumn<Row[Column], Column extends Defaulted ? undefined : never>
    : Column extends Defaulted
      ? Generated<Row[Column]>
      : Row[Column];
} & { orgId: Generated<string> };

/** Adds the edit times behind last-write-wins. They never leave the server. */
export interface Editable {
  edited: JsonColumn<EditTimes, undefined>;
}
