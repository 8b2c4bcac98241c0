import { randomBytes } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { overwritePassword } from '../features/accounts/passwords';
import { StartupError } from '../platform/config';
import { databasePlace, openDatabase } from '../platform/database/database';
import type { Command } from './command';

export const resetPassword: Command = {
  usage: '<email>',
  summary: 'Give a locked-out account a new password',
  async run(config, [address]) {
    const email = address?.trim().toLowerCase();
    if (!email) throw new StartupError('Name the account: branchline reset-password <email>');
    const password = randomBytes(12).toString('base64url');
    const passwordHash = await hash(password);
    const database = await openDatabase(databasePlace(config), console.error);
    try {
      await database.db.transaction().execute(async (db) => {
        const user = await db
          .selectFrom('users')
          .select(['id', 'active'])
          .where('email', '=', email)
          .executeTakeFirst();
        if (!user) throw new StartupError(`No account has the address ${email}`);
        if (!user.active)
          throw new StartupError(`${email} is deactivated. An HQ admin can reactivate it under People.`);
        await overwritePassword({ db, deliver: () => undefined }, user.id, passwordHash);
      });
    } finally {
      await database.close();
    }
    console.log(`The new password for ${email} is: ${password}\nSign in, then change it in your profile.`);
  },
};
