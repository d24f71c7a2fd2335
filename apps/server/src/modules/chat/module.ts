import { chatRoutes } from '@flexshift/contract/chat';
import { handle, type Module } from '#platform/module';
import { addChannel, listChannels, markRead } from './channels';
import { listMessages } from './read-messages';
import { serveSocket } from './serve-socket';

export const chat: Module = {
  handlers: [
    handle(chatRoutes.channels, listChannels),
    handle(chatRoutes.addChannel, addChannel),
    handle(chatRoutes.messages, listMessages),
    handle(chatRoutes.markRead, markRead),
  ],
  plugin: serveSocket,
  invariants: [
    {
      name: "A channel's messages are numbered without gaps",
      query: `select count(*) as broken from channel c
        where last_position <> (select count(*) from message where channel_id = c.id)`,
    },
  ],
};
