import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/**
 * react-native-blob-util on a real directory, with the stricter platform's
 * behaviour for each call, as its Android and iOS sources define it.
 */
const container = fs.mkdtempSync(path.join(os.tmpdir(), 'morral-'));

export const directories = {
  CacheDir: `${container}/Library/Caches`,
  DocumentDir: `${container}/Documents`,
  LibraryDir: `${container}/Library`,
  TemporaryDir: `${container}/tmp`,
};

export function putFile(filePath, content: string | Uint8Array = 'content') {
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
  return filePath;
}

/** Every file of the app, relative to its container. */
export function listAllFiles() {
  return fs
    .readdirSync(container, {recursive: true, encoding: 'utf8'})
    .filter(name => fs.statSync(path.join(container, name)).isFile())
    .sort();
}

export function resetDisk() {
  jest.restoreAllMocks();
  fs.rmSync(container, {recursive: true, force: true});
  fs.mkdirSync(container);
}

export function removeDisk() {
  fs.rmSync(container, {recursive: true, force: true});
}

const blobUtil = {
  fs: {
    dirs: directories,
    df: async () => ({free: 1e9}),
    exists: async filePath => fs.existsSync(filePath),
    isDir: async filePath =>
      fs.statSync(filePath, {throwIfNoEntry: false})?.isDirectory() ?? false,
    stat: async filePath => ({size: fs.statSync(filePath).size}),
    ls: async directory => fs.readdirSync(directory),
    readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
    writeFile: async (filePath, data, encoding) =>
      putFile(filePath, Buffer.from(data, encoding)),
    appendFile: async (filePath, data, encoding) =>
      fs.appendFileSync(filePath, data, encoding),
    slice: async (source, destination, start, end) =>
      fs.writeFileSync(
        destination,
        fs.readFileSync(source).subarray(start, end),
      ),
    unlink: async filePath => fs.rmSync(filePath, {recursive: true}),
    async mkdir(directory) {
      if (fs.existsSync(directory)) {
        throw Object.assign(new Error('already exists'), {code: 'EEXIST'});
      }
      fs.mkdirSync(directory, {recursive: true});
    },
    async mv(source, destination) {
      if (fs.existsSync(destination)) {
        throw new Error('an item with the same name already exists');
      }
      fs.renameSync(source, destination);
    },
  },
};

export default blobUtil;
