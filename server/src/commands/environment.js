import {readFileSync} from 'node:fs';
import {homedir} from 'node:os';
import {isAbsolute, join, resolve} from 'node:path';
import {createSecureContext} from 'node:tls';
import {z} from 'zod';
import {CommandError} from './CommandError.js';

const PORT_HELP = 'must be a whole number from 0 to 65535';

// Trusting every peer would let any caller forge its address in a header.
const NEARBY_PROXIES = ['loopback', 'uniquelocal'];

const proxyList = z
  .string()
  .transform(text => text.split(',').map(address => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
  .refine(addresses => !addresses.some(address => address.endsWith('/0')));

const variablesSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_HELP)
    .transform(Number)
    .refine(port => port <= 65535, PORT_HELP)
    .default(3000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], {
      error: 'must be an address or a host name, such as 0.0.0.0, with no port',
    })
    .default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  WEB_PREVIEW: z.stringbool({error: 'must be 1 or 0'}).default(false),
});

function parseVariables(env) {
  // Service managers and env files write an unset variable as an empty one.
  const given = Object.entries(env)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const {data, error} = variablesSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new CommandError(
      error.issues
        .map(({path, message}) => `${path[0]} ${message}.`)
        .join('\n'),
    );
  }
  return data;
}

function trustedProxies(setting = '0') {
  const asSwitch = z.stringbool().safeParse(setting);
  if (asSwitch.success) {
    return asSwitch.data && NEARBY_PROXIES;
  }
  const asList = proxyList.safeParse(setting);
  if (!asList.success) {
    throw new CommandError(
      "TRUST_PROXY must be 1, or your proxies' addresses with commas between them, such as 10.0.0.5,10.1.0.0/16.",
    );
  }
  return asList.data;
}

function readCertificate(variables) {
  if (!variables.TLS_CERT && !variables.TLS_KEY) {
    return undefined;
  }
  const [cert, key] = ['TLS_CERT', 'TLS_KEY'].map(name => {
    if (!variables[name]) {
      throw new CommandError(`HTTPS needs ${name} as well.`);
    }
    try {
      return readFileSync(variables[name]);
    } catch (error) {
      throw new CommandError(
        `${name} must name a PEM file that this user can read (${error.code}).`,
      );
    }
  });
  try {
    createSecureContext({cert, key});
  } catch (error) {
    throw new CommandError(
      `TLS_CERT and TLS_KEY are not a PEM certificate and its key (${error.reason}).`,
    );
  }
  return {cert, key};
}

function userDataFolder({XDG_DATA_HOME = '', LOCALAPPDATA}) {
  if (isAbsolute(XDG_DATA_HOME)) {
    return XDG_DATA_HOME;
  }
  if (process.platform === 'win32') {
    return LOCALAPPDATA;
  }
  return process.platform === 'darwin'
    ? join(homedir(), 'Library/Application Support')
    : join(homedir(), '.local/share');
}

/** Where the shop of this kind, 'demo' or 'real', keeps its data. */
export function readStorage(env, kind) {
  const {DATA_DIR, DATABASE_URL} = parseVariables(env);
  if (DATABASE_URL) {
    return {url: DATABASE_URL};
  }
  const folder = DATA_DIR ?? join(userDataFolder(env), 'fragrance-shop', kind);
  return {file: resolve(folder, 'shop.sqlite')};
}

/** How to listen. Only the commands that serve need to be able to read the key. */
export function readNetwork(env) {
  const variables = parseVariables(env);
  return {
    host: variables.HOST,
    port: variables.PORT,
    https: readCertificate(variables),
    trustProxy: trustedProxies(variables.TRUST_PROXY),
    webPreview: variables.WEB_PREVIEW,
  };
}
