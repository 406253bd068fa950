import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { runExpo } from './runExpo.js';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

describe('expo export', () => {
  let outputDirectory;

  async function getBundlePath(platform) {
    const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json')));
    return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  }

  /** Resolves to paths from the repository root, such as `/mobile/index.js`. */
  async function listBundledFiles(platform) {
    const { sources } = JSON.parse(await readFile(`${await getBundlePath(platform)}.map`));
    return sources.filter((source) => source.startsWith('/'));
  }

  before(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'ridebell-export-'));
    // By default Metro uses one worker on two cores.
    const workerOption = `--max-workers=${availableParallelism()}`;
    await runExpo(['export', '--source-maps', workerOption, '--output-dir', outputDirectory]);
  });

  after(() => rm(outputDirectory, { recursive: true }));

  for (const platform of ['ios', 'android']) {
    test(`compiles the ${platform} bundle to Hermes bytecode`, async () => {
      const bundle = await readFile(await getBundlePath(platform));

      assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    test(`bundles only mobile, domain and their dependencies for ${platform}`, async () => {
      const files = await listBundledFiles(platform);

      const topLevelDirectories = new Set(files.map((file) => file.split('/')[1]));
      assert.deepEqual(topLevelDirectories, new Set(['domain', 'mobile', 'node_modules']));
    });

    test(`bundles no test and no browser renderer for ${platform}`, async () => {
      const files = await listBundledFiles(platform);

      const pattern = /\.test\.js$|\/node_modules\/(react-native-web|react-dom)\//;
      const unexpectedFiles = files.filter((file) => pattern.test(file));
      assert.deepEqual(unexpectedFiles, []);
    });
  }
});
