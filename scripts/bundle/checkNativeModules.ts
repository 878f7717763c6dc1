import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { runReactNativeCli } from './runCommand';

const packageSchema = z.object({
  dependencies: z.record(z.string(), z.string()).default({}),
  codegenConfig: z
    .object({
      name: z.string().optional(),
      includesGeneratedCode: z.boolean().optional(),
    })
    .optional(),
});

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});

function readPackage(directory: string) {
  return packageSchema.parse(
    JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')),
  );
}

function listNativePackageNames(): string[] {
  return Object.keys(readPackage('.').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(join('node_modules', name)).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

/** Runs autolinking and codegen for `platform`, and returns an error for each library that either omits. */
export function checkNativeModules(
  platform: string,
  outputDirectory: string,
): string[] {
  const { dependencies } = autolinkingSchema.parse(
    JSON.parse(runReactNativeCli('config', { platform })),
  );
  const codegenDirectory = join(outputDirectory, 'codegen');
  runReactNativeCli('codegen', { platform, outputPath: codegenDirectory });
  const generatedPaths = readdirSync(codegenDirectory, {
    recursive: true,
    encoding: 'utf8',
  });

  const packageNames = listNativePackageNames();
  console.log(`${platform}: ${packageNames.length} native libraries`);
  return packageNames.flatMap(name => {
    if (!dependencies[name]?.platforms[platform]) {
      return `${name} is not autolinked`;
    }
    const { name: specName, includesGeneratedCode } =
      readPackage(join('node_modules', name)).codegenConfig ?? {};
    const isSpecMissing =
      specName &&
      !includesGeneratedCode &&
      !generatedPaths.some(path => path.includes(specName));
    return isSpecMissing ? `codegen produced no ${specName} for ${name}` : [];
  });
}
