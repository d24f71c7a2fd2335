import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_FOLDER } from '../package';

/** Serves the app's web build under /app/. A path that is not a file is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root: WEB_APP_FOLDER,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, path) => {
          const namedByContent = /[.-][\da-f]{32}\b/.test(path);
          response.setHeader(
            'cache-control',
            namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      web.setNotFoundHandler((request, reply) =>
        request.headers.accept?.includes('text/html')
          ? reply.sendFile('index.html')
          : reply.status(404).send({ code: 'not_found', message: "We couldn't find that file" }),
      );
    },
    { prefix: '/app' },
  );
}
