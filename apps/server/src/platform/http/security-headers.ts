import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';

/** Helmet's headers, which are the same for every reply and so are worked out once. */
export function securityHeaders(): OutgoingHttpHeaders {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  const secure = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  secure(request, response, () => {});
  return { ...response.getHeaders() };
}
