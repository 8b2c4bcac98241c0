/** The column that ties a row to its organisation. Inserts need not name it. */
export const ORG_ID = `org_id uuid not null default current_org()`;

/** The second wall behind the scope checks: a transaction bound to an organisation sees only its rows. */
export const isolate = (...tables: string[]): string =>
  tables
    .map(
      (table) => `
        alter table ${table} enable row level security, force row level security;
        create policy own_organisation on ${table}
          using ((select current_org()) is null or org_id = (select current_org()));`,
    )
    .join('');
