import { email } from '@flexshift/contract/core/fields';
import { parseInstant } from '@flexshift/rules/time/instants';
import { Command } from 'commander';
import { createAccount } from '#modules/auth/create-account';
import { hashPassword } from '#modules/auth/passwords';
import { realClock } from '#platform/clock';
import { systemContext } from '#platform/context';
import { openDatabase } from '#platform/database/open';
import { createLog } from '#platform/log';
import { readSettings } from '#platform/settings';
import { openServices } from '#server';
import { runServer } from './run-server';

const program = new Command('flexshift');
program
  .command('demo')
  .option('--now <time>')
  .action(({ now }) =>
    runServer(
      readSettings(process.env, '.data/demo'),
      (now && parseInstant(now)) || realClock.now(),
    ),
  );
program.command('serve').action(() => runServer(readSettings(process.env, '.data/agency')));
program
  .command('create-coordinator')
  .argument('<email>')
  .option('--name <name>')
  .action(async (address, { name }) => {
    const settings = readSettings(process.env, '.data/agency');
    const log = createLog(settings);
    const database = await openDatabase(settings, log);
    const services = await openServices({
      database,
      settings,
      log,
      clock: realClock,
      isDemo: false,
      working: false,
    });
    const passwordHash = await hashPassword(process.env.FLEXSHIFT_PASSWORD ?? '');
    await createAccount(systemContext(services), {
      role: 'coordinator',
      email: email.validateSync(address),
      name: name ?? address,
      passwordHash,
    });
    await database.close();
  });
await program.parseAsync();
process.exit();
