// Builds the web preview unless it is newer than everything it is made from.
import {existsSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {inRepository, runNpm} from './repository.js';

const NOT_WEB_SOURCES = ['android', 'dist', 'ios', 'node_modules', 'vendor'];

const page = inRepository('app/dist/index.html');
const sources = [
  inRepository('package-lock.json'),
  inRepository('rules/src'),
  ...readdirSync(inRepository('app'))
    .filter(name => !NOT_WEB_SOURCES.includes(name))
    .map(name => inRepository('app', name)),
];

// A folder's own time counts too: it is the only trace of a deleted file.
function changedSince(timeMs, path) {
  const stats = statSync(path);
  return (
    stats.mtimeMs > timeMs ||
    (stats.isDirectory() &&
      readdirSync(path).some(name => changedSince(timeMs, join(path, name))))
  );
}

const builtAtMs = existsSync(page) ? statSync(page).mtimeMs : -Infinity;
if (sources.some(source => changedSince(builtAtMs, source))) {
  runNpm('run', 'build');
}
