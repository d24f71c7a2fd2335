import { hasJsonBody, pathFieldsOf, type Route } from './route';

export interface HttpRequest {
  method: Route['method'];
  url: string;
  body?: object;
}

/** Spreads a route's input over its path, query and body. Lists in a query are comma-separated. */
export function requestFor(route: Route, input: object = {}): HttpRequest {
  const rest: Record<string, unknown> = { ...input };
  let url = route.path;
  for (const name of pathFieldsOf(route)) {
    url = url.replace(`:${name}`, encodeURIComponent(String(rest[name])));
    delete rest[name];
  }
  if (hasJsonBody(route)) return { method: route.method, url, body: rest };

  const { file, ...fields } = rest;
  const query = new URLSearchParams(
    Object.entries(fields)
      .filter(([, value]) => value != null && String(value) !== '')
      .map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  return {
    method: route.method,
    url: query ? `${url}?${query}` : url,
    body: file as object | undefined,
  };
}
