import { Router } from 'express';
import { features } from '../../src/features';

const coreModules = import.meta.glob('../../../core/src/*/index.ts', { eager: true });
const commands = Object.values(coreModules)
  .flatMap(Object.values)
  .filter((value) => value?.path && value.schema);

export const BAD_VALUES = [
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  1e-9,
  '',
  ' ',
  '\0',
  '\ud83d',
  'x'.repeat(20_000),
  "'; drop table users; --",
  '<b>%_\\',
  '__proto__',
  '0000-00-00',
  '1000-01-01',
  '9999-12-31',
  '2027-02-30',
  '1000-01-01T00:00:00Z',
  '8999-12-31T23:59:59Z',
  '24:00',
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [[]],
  [{}],
  {},
  { toString: 1, length: -1 },
];

/** Every route that a feature registers, with the schema of its command if it has one. */
export function listRoutes(context) {
  const router = Router();
  for (const feature of features) {
    feature.addPublicRoutes?.(router, context);
    feature.addRoutes?.(router, context);
    for (const addCommandRoute of feature.commands ?? []) addCommandRoute(router, context);
  }
  return router.stack.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map((name) => {
      const method = name.toUpperCase();
      const command = commands.find(
        (candidate) => candidate.method === method && candidate.path === route.path,
      );
      return { method, path: route.path, schema: command?.schema };
    }),
  );
}

/** Builds inputs from an account's own records, so that many get past validation. */
export function createInputGenerator(changes, pickItem) {
  const records = changes.flatMap(({ record }) => record ?? []);

  function pickRecordFor(path) {
    const resource = path.split('/')[1].replaceAll('-', '');
    const matches = changes.filter(
      ({ kind, record }) =>
        record && resource.replace(/(ie)?s$/, '') === kind.toLowerCase().replace(/y$/, ''),
    );
    return pickItem(matches)?.record ?? pickItem(records);
  }

  function pickValidValue(field, record) {
    return field in record
      ? record[field]
      : pickItem(records.filter((other) => field in other))?.[field];
  }

  return ({ method, path, schema, fields = Object.keys(schema?.describe().keys ?? {}) }) => {
    const record = pickRecordFor(path);
    const pathFields = [...path.matchAll(/:(\w+)/g)].map(([, field]) => field);
    const input = Object.fromEntries(
      [...fields, ...pathFields].map((field) => [field, pickValidValue(field, record)]),
    );
    if (method === 'POST' && fields.includes('id') && !pathFields.includes('id'))
      input.id = crypto.randomUUID();
    input[pickItem(Object.keys(input)) ?? 'unknownField'] = pickItem(BAD_VALUES);

    const filledPath = path.replace(/:(\w+)/g, (_match, field) => encodeValue(input[field]) || 'x');
    const body = Object.fromEntries(
      Object.entries(input).filter(
        ([field, value]) => !pathFields.includes(field) && value !== undefined,
      ),
    );
    if (method !== 'GET') return { path: filledPath, body };
    const query = Object.entries(body).map(([field, value]) => `${field}=${encodeValue(value)}`);
    return { path: `${filledPath}?${query.join('&')}` };
  };
}

function encodeValue(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return encodeURIComponent(text.slice(0, 2000).toWellFormed());
}
