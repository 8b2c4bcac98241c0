import type { Franchise, Person } from './franchise';

/** The titles of the alerts that a person has received, in alphabetical order. */
export async function alertTitles({ inDatabase }: Pick<Franchise, 'inDatabase'>, person: Person): Promise<string[]> {
  const rows = await inDatabase(({ db }) =>
    db.selectFrom('notifications').select('title').where('userId', '=', person.id).execute(),
  );
  return rows.map(({ title }) => title).sort();
}
