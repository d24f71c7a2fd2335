import type { Db } from './schema';

export type InstanceFact =
  | 'mode'
  | 'signingKey'
  | 'keyCheck'
  | 'demoKey'
  | 'demoOffsetMs'
  | 'demoStarted'
  | 'demoStockedTo'
  | 'demoReady';

export async function readKept(db: Db, name: InstanceFact): Promise<string | undefined> {
  return (
    await db.selectFrom('instance').select('value').where('name', '=', name).executeTakeFirst()
  )?.value;
}

export async function holdsDemo(db: Db): Promise<boolean> {
  return (await readKept(db, 'mode')) === 'demo';
}

export async function keep(db: Db, name: InstanceFact, value: string): Promise<void> {
  await db
    .insertInto('instance')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Stores the value unless one is there, and returns whichever stands, so racing processes agree. */
export async function keepOnce(db: Db, name: InstanceFact, value: string): Promise<string> {
  await db
    .insertInto('instance')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readKept(db, name)) ?? value;
}
