import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_000_000;
const FORBIDDEN_DIRECTORIES = ['bench', 'dev', 'test'];
const PLATFORMS = ['ios', 'android'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.resolve(__dirname, '..');
const modulesDirectory = path.join(projectDirectory, 'node_modules');

function runCommand(file: string, args: string[]): void {
  execFileSync(file, args, {cwd: projectDirectory, stdio: 'inherit'});
}

/** Returns the bundle's path. Its source map is at that path plus `.map`. */
function buildBundle(platform: string): string {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, {recursive: true});
  runCommand(process.execPath, [
    path.join(modulesDirectory, 'react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function compileBytecode(bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no build for platform ${process.platform}`);
  }
  runCommand(
    path.join(modulesDirectory, 'hermes-compiler/hermesc', hermescPath),
    // -w: hermesc warns about every global that the runtime defines.
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
  );
}

function findForbiddenModules(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

function checkBundle(platform: string): void {
  const bundlePath = buildBundle(platform);
  const forbiddenModules = findForbiddenModules(bundlePath);
  if (forbiddenModules.length > 0) {
    throw new Error(`${platform} bundle holds ${forbiddenModules.join(', ')}`);
  }
  const {size} = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `${platform} bundle size ${size} exceeds MAX_BUNDLE_BYTES ${MAX_BUNDLE_BYTES}`,
    );
  }
  compileBytecode(bundlePath);
  console.log(`${platform}: ${size} bytes, compiled by hermesc`);
}

PLATFORMS.forEach(checkBundle);
