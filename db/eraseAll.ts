import { sweepOrphans } from './sweep';
import { transact } from './transact';

export async function eraseAll(): Promise<void> {
  await transact(({ db }) =>
    db.execAsync(`
      DELETE FROM lineItems;
      DELETE FROM projects;
      DELETE FROM templates;
      DELETE FROM company;
      DELETE FROM hourlyRates;
      DELETE FROM catalogueItems WHERE NOT builtIn;
      UPDATE catalogueItems SET userPrice = NULL;
    `),
  );
  await sweepOrphans();
}
