import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {deserialize, serialize} from 'node:v8';
import {drawPhotos} from '../../demo/seed.js';
import {sha256} from '../platform/secrets.js';

const ARTWORK = fileURLToPath(new URL('../../demo/artwork', import.meta.url));
const CACHE = join(tmpdir(), 'fragrance-shop-photos');

const artworkSource = () =>
  readdirSync(ARTWORK, {recursive: true})
    .filter(file => file.endsWith('.js'))
    .map(file => readFileSync(join(ARTWORK, file), 'utf8'))
    .join();

/** Drawing the demo takes seconds, so stand-ins share the result until the artwork changes. */
export async function cachedPhotos(product) {
  const file = join(CACHE, sha256(artworkSource() + JSON.stringify(product)));
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    mkdirSync(CACHE, {recursive: true});
    writeFileSync(draft, serialize(await drawPhotos(product)));
    renameSync(draft, file);
  }
  return deserialize(readFileSync(file));
}
