import { readFileSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { z } from 'zod';
import { findMissingGlobals } from './findMissingGlobals';
import { runCommand, runReactNativeCli } from './runCommand';

const TOOLING_PATH = /^(dev|test|bench|scripts|server)\/|\.test\.tsx?$/;

/** References that findMissingGlobals reports, and that the library's source shows to be harmless. */
const ALLOWED_REFERENCES: Record<string, string[]> = {
  // Assigned as a property of globalThis in the same module.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  // The fetch adapter.
  axios: ['ReadableStream'],
  // intlFormatDistance, which lint rejects.
  'date-fns': ['Intl.RelativeTimeFormat'],
  // The WebTransport transport.
  'engine.io-parser': ['TransformStream'],
  // The asynchronous functions, which lint rejects.
  fflate: ['Worker', 'postMessage'],
  // VirtualView, which the app does not render.
  'react-native': ['VirtualViewMode', 'VirtualViewRenderState'],
  // Code for the web platform.
  'react-hook-form': ['HTMLFormElement'],
  'react-native-paper': ['document'],
};

const sourceMapSchema = z.object({
  sections: z.array(
    z.object({
      offset: z.object({ line: z.number() }),
      map: z.object({ sources: z.array(z.string()) }),
    }),
  ),
});

interface BundleModule {
  path: string;
  firstLineIndex: number;
}

function compileBytecode(bundlePath: string): string {
  const hermescPath = join(
    dirname(require.resolve('hermes-compiler/package.json')),
    `hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

/** Metro writes an index source map, with one section for each module. */
function listModules(sourceMapPath: string): BundleModule[] {
  const { sections } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  return sections.flatMap(({ offset, map }) =>
    map.sources.map(path => ({
      path: relative('.', path),
      firstLineIndex: offset.line,
    })),
  );
}

function listGlobalErrors(
  bundleCode: string,
  modules: BundleModule[],
): string[] {
  const references = findMissingGlobals(
    bundleCode,
    lineIndex =>
      modules.findLast(({ firstLineIndex }) => firstLineIndex <= lineIndex)
        ?.path ?? 'prelude',
  );
  return references
    .filter(({ name, sourcePath }) => {
      const packageName = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(
        sourcePath,
      )?.[1];
      return !ALLOWED_REFERENCES[packageName ?? '']?.includes(name);
    })
    .map(
      ({ name, sourcePath }) =>
        `${sourcePath} uses ${name}, which Hermes and React Native lack`,
    );
}

/** Builds and compiles the release bundle of `platform`, and returns the errors found in it. */
export function checkBundle(
  platform: string,
  outputDirectory: string,
): string[] {
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    // As in Gradle and Xcode, which leave optimization to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': join(outputDirectory, 'assets'),
  });
  const bytecodeSizeMb = statSync(compileBytecode(bundlePath)).size / 1e6;

  const modules = listModules(`${bundlePath}.map`);
  console.log(
    `${platform}: ${modules.length} modules, ${bytecodeSizeMb.toFixed(1)} MB of bytecode`,
  );

  return [
    ...modules
      .filter(({ path }) => TOOLING_PATH.test(path))
      .map(({ path }) => `${path} must not be in a release bundle`),
    ...listGlobalErrors(readFileSync(bundlePath, 'utf8'), modules),
  ];
}
