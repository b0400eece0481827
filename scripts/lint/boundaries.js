import {readdirSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const basePath = fileURLToPath(new URL('../..', import.meta.url));

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
].map(name => ({name, message: 'Use its owner in app/src/services.'}));

const THEMED_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'Alert', 'Button'],
  message: 'Use the shared control in app/src/components.',
};

const screens = readdirSync(`${basePath}/app/src/screens`);

const zones = [
  {target: 'app', from: 'server'},
  {target: 'server', from: 'app'},
  {target: 'rules', from: ['app', 'server']},
  {target: 'server/src/platform', from: 'server/src', except: ['./platform']},
  {
    target: 'app/src/components',
    from: ['store', 'queries', 'screens', 'features', 'navigation'].map(
      folder => `app/src/${folder}`,
    ),
    message: 'Components take props and know no store.',
  },
  {
    target: ['features', 'queries', 'services', 'store'].map(
      folder => `app/src/${folder}`,
    ),
    from: 'app/src/screens',
  },
  ...screens.map(screen => ({
    target: `app/src/screens/${screen}`,
    from: 'app/src/screens',
    except: [`./${screen}`],
    message: 'Screens never import each other: move the shared part down.',
  })),
];

const restrictImports = options => ({
  'no-restricted-imports': ['error', options],
});

/** Who may import whom; docs/architecture.md gives the reasons. */
export const boundaries = tests => [
  {
    ignores: tests,
    rules: {'import-x/no-restricted-paths': ['error', {basePath, zones}]},
  },
  {
    files: ['rules/src/**'],
    ignores: tests,
    rules: restrictImports({
      patterns: [
        {
          regex: '^(?!\\.|zod$|validator$)',
          message: 'Rules import only themselves, zod and validator.',
        },
      ],
    }),
  },
  {
    files: ['app/src/**'],
    ignores: [...tests, 'app/src/services/**', 'app/src/components/Text.js'],
    rules: restrictImports({paths: [...DEVICE_LIBRARIES, THEMED_PRIMITIVES]}),
  },
];
