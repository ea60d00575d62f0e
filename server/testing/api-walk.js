/** Every operation of the OpenAPI document, as `{ name, method, path, access, parameters, body }`. */
export function operationsOf({ paths }) {
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      parameters: operation.parameters ?? [],
      body: operation.requestBody?.content['application/json']?.schema,
    })),
  );
}

const today = () => new Date().toISOString().slice(0, 10);
const BY_FORMAT = { date: today, 'date-time': () => new Date().toISOString() };

/** The least that a schema accepts. A field whose name is in `known` gets that value. */
function exampleOf(schema, known, name) {
  if (schema.anyOf) return exampleOf(schema.anyOf[0], known, name);
  if (schema.enum) return schema.enum[0];
  if (name in known) return known[name];
  if (schema.type === 'object')
    return Object.fromEntries(
      (schema.required ?? []).map((key) => [key, exampleOf(schema.properties[key], known, key)]),
    );
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems ?? 0 }, () => exampleOf(schema.items, known, name.replace(/s$/, '')));
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return Math.max(schema.minimum ?? 1, 1);
  return BY_FORMAT[schema.format]?.() ?? (schema.format === 'uuid' ? known.id : 'made-up text');
}

/** `[method, url, body]` for an operation. Optional parts of the query are sent only where `known` names them. */
export function requestFor({ method, path, parameters, body }, known) {
  const valueOf = ({ name, schema }) => exampleOf(schema, known, name);
  const url = path.replace(/{(\w+)}/g, (_part, name) =>
    encodeURIComponent(
      valueOf(parameters.find((parameter) => parameter.name === name) ?? { name, schema: { type: 'string' } }),
    ),
  );
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && (parameter.required || parameter.name in known))
    .map((parameter) => [parameter.name, valueOf(parameter)]);
  return [method, `${url}?${new URLSearchParams(query)}`, body && exampleOf(body, known, 'body')];
}
