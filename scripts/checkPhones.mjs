// Checks what can be checked of the phone builds without Xcode or Android's SDK.
import {execFile} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import {promisify} from 'node:util';

const SYSTEMS = ['android', 'ios'];
const OUT = 'build/phones';
const MAX_BYTECODE = 5e6;
const NEEDED_PERMISSIONS = /\.(BILLING|INTERNET|ACCESS_NETWORK_STATE)$/;
const NOT_FOR_PHONES =
  /^\/(dev|test|bench)\/|\/(sql\.js|react-native-web|pdfjs-dist)\//;
const HERMESC_FOLDERS = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const read = path => readFileSync(path, 'utf8');
const readJson = path => JSON.parse(read(path));
const run = async (program, ...args) => {
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    NODE_ENV: 'production',
  };
  return (await promisify(execFile)(program, args, {env, maxBuffer: 1e8}))
    .stdout;
};
const expo = (tool, args) =>
  run(process.execPath, `node_modules/expo/bin/${tool}`, ...args.split(' '));

const check = (claim, offenders) => {
  console.log(
    offenders.length
      ? `FAILED  ${claim}: ${offenders.join(', ')}`
      : `ok      ${claim}`,
  );
  process.exitCode ||= offenders.length && 1;
};

const libraries = Object.keys(readJson('package.json').dependencies);
const nativeLibraries = libraries.filter(name =>
  existsSync(`node_modules/${name}/ios`),
);

/** What the Podfile and Gradle will link, asked the way that they ask. */
const linkedOn = async system => {
  const ask = async (command, platform) =>
    JSON.parse(
      await expo('autolinking', `${command} --json --platform ${platform}`),
    );
  const {dependencies} = await ask('react-native-config', system);
  const {modules} = await ask('resolve', system === 'ios' ? 'apple' : system);
  return [
    ...Object.keys(dependencies),
    ...modules.map(({packageName}) => packageName),
  ];
};

const checkBundle = async system => {
  const bundle = `${OUT}/${system}.js`;
  await expo(
    'cli',
    `export:embed --platform ${system} --entry-file index.js --dev false --minify false ` +
      `--bundle-output ${bundle} --sourcemap-output ${bundle}.map --assets-dest ${OUT}/${system}`,
  );
  const hermesc = `node_modules/hermes-compiler/hermesc/${
    HERMESC_FOLDERS[process.platform]
  }/hermesc`;
  await run(
    hermesc,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundle}.hbc`,
    bundle,
  );

  const {size} = statSync(`${bundle}.hbc`);
  const sources = readJson(`${bundle}.map`).sources.map(path =>
    path.replace(process.cwd(), ''),
  );
  const adapters = readdirSync('src/native').map(file => `/src/native/${file}`);
  check(
    `${system}: ${(size / 1e6).toFixed(2)} MB of bytecode`,
    size > MAX_BYTECODE ? ['too large'] : [],
  );
  check(
    `${system}: every adapter is inside`,
    adapters.filter(path => !sources.includes(path)),
  );
  check(
    `${system}: no stand-in is inside`,
    sources.filter(path => NOT_FOR_PHONES.test(path)),
  );
};

const checkPermissions = linked => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const merged = linked
    .flatMap(name =>
      ['', 'New'].map(
        end =>
          `node_modules/${name}/android/src/main/AndroidManifest${end}.xml`,
      ),
    )
    .filter(existsSync)
    .map(read);
  const asked = [
    ...[manifest, ...merged]
      .join()
      .matchAll(/<uses-permission[^>]*?name="([^"]+)"/g),
  ];
  check(
    'android: no permission that the app does not need',
    asked
      .map(([, name]) => name)
      .filter(
        name =>
          !NEEDED_PERMISSIONS.test(name) &&
          !manifest.includes(`"${name}" tools:node="remove"`),
      ),
  );
};

const checkProjects = () => {
  const {version} = readJson('app.json').expo;
  const languages = readdirSync('src/translations').filter(
    name => !name.includes('.'),
  );
  const fonts = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  const expected = {
    'package.json': [`"version": "${version}"`],
    'android/app/build.gradle': [
      `versionName "${version}"`,
      "applicationId 'app.quotebelt'",
    ],
    'android/app/src/main/res/xml/locale_config.xml': languages.map(
      code => `"${code}"`,
    ),
    'ios/Quotebelt/Info.plist': [
      ...languages,
      ...fonts,
      'MaterialDesignIcons.ttf',
    ].map(text => `<string>${text}</string>`),
    'ios/Quotebelt.xcodeproj/project.pbxproj': [
      `MARKETING_VERSION = ${version};`,
      ...[...fonts, 'PrivacyInfo.xcprivacy'].map(
        file => `${file} in Resources`,
      ),
      ...languages.map(code => `${code}.lproj/InfoPlist.strings`),
    ],
  };
  for (const [path, texts] of Object.entries(expected)) {
    check(
      `${path} is in step with the app`,
      texts.filter(text => !read(path).includes(text)),
    );
  }
};

mkdirSync(OUT, {recursive: true});
checkProjects();
for (const system of SYSTEMS) {
  const linked = await linkedOn(system);
  check(
    `${system}: all ${nativeLibraries.length} native libraries are linked`,
    nativeLibraries.filter(name => !linked.includes(name)),
  );
  if (system === 'android') {
    checkPermissions(linked);
  }
  await checkBundle(system);
}
