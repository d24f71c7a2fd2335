import {
  commonRefusals,
  hasJsonBody,
  pathFieldsOf,
  type Route,
} from '@flexshift/contract/core/route';
import { convertSchema } from '@sodaru/yup-to-json-schema';

const binary = { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } };

function json(schema: object): object {
  return { 'application/json': { schema } };
}

function describeRoute(route: Route): object {
  const inPath = pathFieldsOf(route);
  const { properties = {}, required = [] } = route.input ? convertSchema(route.input) : {};
  const parameters = Object.entries(properties)
    .filter(([name]) => inPath.includes(name) || !hasJsonBody(route))
    .map(([name, schema]) => ({
      name,
      in: inPath.includes(name) ? 'path' : 'query',
      required: inPath.includes(name) || required.includes(name),
      explode: false,
      schema,
    }));
  const body = route.upload
    ? binary
    : hasJsonBody(route) && route.input && json(convertSchema(route.input.omit(inPath)));
  return {
    summary: route.summary,
    description: route.access === 'public' ? 'Open to anyone.' : `For: ${route.access.join(', ')}.`,
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters,
    ...(body && { requestBody: { content: body } }),
    responses: {
      200: {
        description: 'Done',
        content: route.reply === 'file' ? binary : json(convertSchema(route.reply)),
      },
      default: {
        description: `A refusal: ${[...(route.refusals ?? []), ...commonRefusals].join(', ')}`,
        content: json({ $ref: '#/components/schemas/Refusal' }),
      },
    },
  };
}

export function describeApi(routes: Route[], version: string): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeRoute(route) };
  }
  const text = { type: 'string' };
  return {
    openapi: '3.1.0',
    info: { title: 'Flexible Shift Staffing', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: {
        Refusal: {
          type: 'object',
          required: ['code', 'message'],
          properties: {
            code: text,
            message: text,
            fields: { type: 'object', additionalProperties: text },
          },
        },
      },
    },
  };
}
