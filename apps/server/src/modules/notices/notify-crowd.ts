import type { Task } from '#platform/module';
import { notify, type Notice } from './notify';

/** For an audience of thousands, which nobody should wait for. The notice's `onceKey` makes it safe to repeat. */
export const notifyCrowd: Task<{ accountIds: string[]; notice: Notice }> = {
  name: 'notify a crowd',
  async run(ctx, { accountIds, notice }) {
    await notify(ctx, accountIds, notice);
  },
};
