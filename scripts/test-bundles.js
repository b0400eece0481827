// Checks as much of the two phone builds as can be checked without their toolchains.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {inRepository, readJson} from './repository.js';

const BYTECODE_BUDGET_MB = 5.5;
const HERMESC_BY_SYSTEM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const scratch = mkdtempSync(join(tmpdir(), 'fragrance-bundles-'));
after(() => rmSync(scratch, {recursive: true}));

const run = (command, ...args) =>
  execFileSync(command, args, {
    cwd: inRepository('app'),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

const reactNative = (...args) =>
  run(
    process.execPath,
    inRepository('node_modules/react-native/cli.js'),
    ...args,
  );

function hermesc(...args) {
  const compiler = inRepository(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_SYSTEM[process.platform],
  );
  // The Linux compiler is built only for x86-64; elsewhere qemu-user runs it.
  return process.platform === 'linux' && process.arch !== 'x64'
    ? run('qemu-x86_64', compiler, ...args)
    : run(compiler, ...args);
}

const validatorChecksInUse = ['app/src', 'rules/src']
  .flatMap(folder =>
    readdirSync(inRepository(folder), {recursive: true})
      .filter(file => file.endsWith('.js'))
      .map(file => readFileSync(inRepository(folder, file), 'utf8')),
  )
  .flatMap(source => source.match(/(?<=\bvalidator\.)\w+(?=\()/g) ?? []);

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle compiles to bytecode within budget`, t => {
    const bundle = join(scratch, `${platform}.js`);
    const bytecode = join(scratch, `${platform}.hbc`);

    // These are the flags that Gradle and Xcode pass for a release.
    reactNative(
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--assets-dest=${join(scratch, platform)}`,
    );
    const code = readFileSync(bundle, 'utf8');
    for (const check of validatorChecksInUse) {
      assert.ok(
        code.includes(`function ${check}(`),
        `metro.config.js leaves out validator.${check}`,
      );
    }
    hermesc(
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecode}`,
      bundle,
    );

    const sizeMB = statSync(bytecode).size / 1e6;
    t.diagnostic(`${platform}: ${sizeMB.toFixed(2)} MB of bytecode`);
    assert.ok(
      sizeMB <= BYTECODE_BUDGET_MB,
      `${sizeMB} MB is over the budget of ${BYTECODE_BUDGET_MB} MB`,
    );
  });
}

test('every installed native library is linked into both projects', () => {
  const {project, dependencies} = JSON.parse(reactNative('config'));
  assert.equal(project.android.packageName, 'com.fragranceshop');
  assert.equal(project.ios.xcodeProject.name.split('.')[0], 'FragranceShop');

  // Only direct dependencies are linked, so one that arrives as a peer is missed.
  const nativeLibraries = Object.keys(readJson('package-lock.json').packages)
    .filter(path => existsSync(inRepository(path, 'android')))
    .filter(path =>
      readdirSync(inRepository(path)).some(file => file.endsWith('.podspec')),
    )
    .map(path => path.split('node_modules/').at(-1));
  assert.ok(nativeLibraries.includes('react-native-screens'));

  const unlinked = nativeLibraries.filter(name => {
    const platforms = dependencies[name]?.platforms;
    return !platforms?.android || !platforms?.ios;
  });
  assert.deepEqual(unlinked, []);
});

test('Xcode copies and registers every font', () => {
  const read = path => readFileSync(inRepository('app/ios', path), 'utf8');
  const project = read('FragranceShop.xcodeproj/project.pbxproj');
  const fonts = readdirSync(inRepository('app/assets/fonts'));

  assert.deepEqual(
    read('FragranceShop/Info.plist')
      .match(/[\w-]+\.ttf/g)
      .sort(),
    [...fonts, 'MaterialDesignIcons.ttf'].sort(),
  );
  for (const font of fonts) {
    assert.ok(project.includes(`/* ${font} in Resources */,`), font);
  }
});
