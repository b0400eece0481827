import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS, REFUSALS} from '@fragrance-shop/rules';
import {requestForEveryRoute} from './testing/everyRoute.js';
import {openTestShop} from './testing/testShop.js';

const BAD_VALUES = [
  'nul\0byte',
  'half \ud83c emoji',
  'x'.repeat(2000),
  1e30,
  -1,
  0.5,
  [[null]],
  {nested: [{}]},
];

const BAD_BODIES = [
  '{"cut off": ',
  '{"__proto__": {"role": "staff"}}',
  Buffer.from([0xff, 0xfe, 0x00]),
  JSON.stringify({padding: 'x'.repeat(LIMITS.jsonBytes)}),
];
const NOT_OBJECTS = [
  '',
  'null',
  '7',
  '"text"',
  '[]',
  '['.repeat(5000) + ']'.repeat(5000),
];

const BAD_IN_URLS = [
  '%00',
  '%ED%A0%BD',
  "'%20or%201=1",
  '9'.repeat(200),
  '..%2F..',
  '1_2_3%20',
];

/** Copies of `body`, each with one value at any depth replaced. */
function* spoiled(body, path = []) {
  if (path.length > 0) {
    yield* BAD_VALUES.map(value => [
      value,
      `${path.join('.')} = ${JSON.stringify(value).slice(0, 20)}`,
    ]);
  }
  for (const [key, child] of body && typeof body === 'object'
    ? Object.entries(body)
    : []) {
    for (const [value, label] of spoiled(child, [...path, key])) {
      yield [Object.assign(structuredClone(body), {[key]: value}), label];
    }
  }
}

/** Calls `probe(request, expectRefusal, openApiPaths)` for each route, as someone who is allowed on it. */
async function onEveryRoute(t, probe) {
  const shop = await openTestShop(t);
  const {callers, requests} = await requestForEveryRoute(shop);
  const [, , owner, staff] = callers;
  const {paths} = await shop.guest.get('/openapi.json');
  const failures = [];
  for (const request of requests) {
    const caller = request.statuses[2] === 403 ? staff : owner;
    await probe(
      request,
      async (changes, label) => {
        const reply = await caller.inject({...request.options, ...changes});
        if (
          reply.statusCode < 400 ||
          reply.statusCode >= 500 ||
          reply.statusCode === 401 ||
          !(reply.json().code in REFUSALS)
        ) {
          failures.push(`${request.route} with ${label}: ${reply.statusCode}`);
        }
      },
      paths,
    );
  }
  assert.deepEqual(failures, []);
}

const hasJsonBody = ({payload}) => payload && !Buffer.isBuffer(payload);

test('a malformed or oversized body is refused on every route', t =>
  onEveryRoute(t, async ({options}, expectRefusal) => {
    if (options.method === 'GET') {
      return;
    }
    const headers = {...options.headers, 'content-type': 'application/json'};
    for (const payload of [
      ...BAD_BODIES,
      ...(options.payload ? NOT_OBJECTS : []),
    ]) {
      await expectRefusal({payload, headers}, String(payload).slice(0, 20));
    }
    await expectRefusal(
      {payload: '<a/>', headers: {...headers, 'content-type': 'text/xml'}},
      'XML',
    );
  }));

test('a bad value in any field of any body is refused', t =>
  onEveryRoute(t, async ({options}, expectRefusal) => {
    for (const [payload, label] of hasJsonBody(options)
      ? spoiled(options.payload)
      : []) {
      await expectRefusal({payload}, label);
    }
  }));

test('a bad id or query value is refused on every route', t =>
  onEveryRoute(t, async ({path, options}, expectRefusal, paths) => {
    const {parameters = []} = paths[path][options.method.toLowerCase()];
    for (const {name, in: place} of parameters.filter(
      parameter => parameter.in !== 'header',
    )) {
      for (const value of BAD_IN_URLS) {
        const url =
          place === 'path'
            ? path.replace(`{${name}}`, value)
            : `${options.url}?${name}=${value}`;
        await expectRefusal({url}, url.slice(0, 70));
      }
    }
  }));
