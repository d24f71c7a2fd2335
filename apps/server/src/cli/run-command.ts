import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { migrations } from '#migrations/index';
import type { Progress } from '#platform/backup/format';
import { restoreBackup } from '#platform/backup/restore-backup';
import { realClock } from '#platform/clock';
import { systemContext } from '#platform/context';
import type { Database } from '#platform/database/database';
import { FolderInUse } from '#platform/database/folder-lock';
import { holdsDemo } from '#platform/database/instance';
import { appliedMigrations } from '#platform/database/migrate';
import { openDatabase } from '#platform/database/open';
import { openJobs } from '#platform/jobs';
import { createLog } from '#platform/log';
import { SetupError } from '#platform/refusal';
import type { Settings } from '#platform/settings';
import { openServices } from '#server';
import { backUp, commands, type CommandName, type Options } from './commands';
import { sendCommand } from './control';

function showProgress(): Progress {
  let shownAt = Date.now();
  return (line) => {
    if (Date.now() - shownAt < 1000) return;
    shownAt = Date.now();
    console.error(line);
  };
}

/** No command reads the replica, so none should fail while it is down. */
function openPrimary(settings: Settings, log: Logger): Promise<Database> {
  return openDatabase({ ...settings, DATABASE_REPLICA_URL: undefined }, log);
}

/** Runs it here, or in the server that has the embedded database open. */
export async function runCommand(
  settings: Settings,
  name: CommandName,
  options: Options,
): Promise<string> {
  const folder = settings.FLEXSHIFT_DATA;
  // A mistyped place must not give a backup of nothing, or a clean bill of health.
  const needsData = name !== 'createCoordinator' && name !== 'importPostcodes';
  const noData = new SetupError(
    settings.DATABASE_URL
      ? 'There is no flexshift data in the database that DATABASE_URL names.'
      : `There is no flexshift data in ${folder}. Set FLEXSHIFT_DATA or DATABASE_URL.`,
  );
  if (needsData && !settings.DATABASE_URL && !existsSync(join(folder, 'database'))) throw noData;
  const log = createLog(settings);
  const database = await openPrimary(settings, log).catch((error: unknown) =>
    error instanceof FolderInUse ? null : Promise.reject(error),
  );
  if (!database) return sendCommand(folder, { name, options }, showProgress());
  try {
    const hasData = (await appliedMigrations(database.db)).length > 0;
    if (needsData && !hasData) throw noData;
    // Opening the services migrates, and a backup taken before an upgrade is the way back from it.
    if (name === 'backup') return await backUp(database.db, options, showProgress());
    const isDemo = hasData && (await holdsDemo(database.db));
    const services = await openServices({
      database,
      settings,
      log,
      clock: realClock,
      isDemo,
      working: false,
    });
    return await commands[name](systemContext(services), options, showProgress());
  } finally {
    await database.close();
  }
}

export async function runRestore(settings: Settings, file: string): Promise<string> {
  if (!existsSync(file)) throw new SetupError(`There is no file at ${file}`);
  const log = createLog(settings);
  const database = await openPrimary(settings, log);
  try {
    await restoreBackup(
      { db: database.db, jobs: await openJobs(database.db, log, false) },
      migrations,
      file,
      showProgress(),
    );
    return (await holdsDemo(database.db))
      ? 'Restored the demo. Start it with "flexshift demo".'
      : `Restored. Before "flexshift serve", set FLEXSHIFT_KEY or copy the old encryption.key file into ${settings.FLEXSHIFT_DATA}`;
  } finally {
    await database.close();
  }
}
