/** An installed app already holds all of its own files. */
export async function keepOfflineCopy(): Promise<void> {}
