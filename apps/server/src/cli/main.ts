import { resolve } from 'node:path';
import { instant } from '@flexshift/contract/core/fields';
import { Command } from 'commander';
import { realClock } from '#platform/clock';
import { VERSION } from '#platform/package';
import { readSettings, type Settings } from '#platform/settings';
import { explain } from './explain';
import { runCommand, runRestore } from './run-command';
import { runServer } from './run-server';

const SETTINGS_HELP = `
Settings come from the environment. The main ones:
  PORT, HOST        where to listen (4000, 127.0.0.1)
  FLEXSHIFT_DATA    the data folder (./flexshift-data, or ./flexshift-demo for the demo)
  DATABASE_URL      a PostgreSQL database, in place of the embedded one
  FLEXSHIFT_KEY     the encryption key, in place of the data folder's encryption.key
docs/operations.md lists them all.`;

function settings(): Settings {
  return readSettings(process.env, 'flexshift-data');
}

const program = new Command('flexshift')
  .description('Flexible Shift Staffing: the server and its web app')
  .version(VERSION)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('demo')
  .description('run a made-up agency with a clock that you can move')
  .option('--now <time>', "the new demo's first day in UK time, like 2027-02-01T09:00")
  .action(({ now = realClock.now() }: { now?: string }) =>
    runServer(
      readSettings(process.env, 'flexshift-demo'),
      instant.label('--now').validateSync(now),
    ),
  );

program
  .command('serve')
  .description('run your own agency')
  .action(() => runServer(settings()));

program
  .command('create-coordinator')
  .description('add a coordinator, with the password in FLEXSHIFT_PASSWORD or a generated one')
  .argument('<email>')
  .option('--name <name>', 'their name')
  .action(async (email: string, { name }: { name?: string }) =>
    console.log(
      await runCommand(settings(), 'createCoordinator', {
        email,
        name,
        password: process.env.FLEXSHIFT_PASSWORD,
      }),
    ),
  );

program
  .command('import-postcodes')
  .description('load exact postcodes from a CSV, such as the ONS Postcode Directory')
  .argument('<file>')
  .action(async (file: string) =>
    console.log(await runCommand(settings(), 'importPostcodes', { file: resolve(file) })),
  );

program
  .command('reset-password')
  .description('make a one-time link for someone whom no manager or email can help')
  .argument('<email>')
  .action(async (email: string) =>
    console.log(await runCommand(settings(), 'resetPassword', { email })),
  );

program
  .command('remove-second-factor')
  .description('turn off two-step sign-in for someone who has lost their phone and recovery codes')
  .argument('<email>')
  .action(async (email: string) =>
    console.log(await runCommand(settings(), 'removeSecondFactor', { email })),
  );

program
  .command('sign-out')
  .description("end all of one account's sessions")
  .argument('<email>')
  .action(async (email: string) => console.log(await runCommand(settings(), 'signOut', { email })));

program
  .command('backup')
  .description('write a consistent backup, even while the server runs')
  .argument('<file>')
  .action(async (file: string) =>
    console.log(await runCommand(settings(), 'backup', { file: resolve(file) })),
  );

program
  .command('restore')
  .description('fill a new folder or an empty database from a backup')
  .argument('<file>')
  .action(async (file: string) => console.log(await runRestore(settings(), resolve(file))));

program
  .command('check')
  .description('check that bookings, pay, holiday and invoices reconcile')
  .action(async () => console.log(await runCommand(settings(), 'check', {})));

await program.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});
process.exit();
