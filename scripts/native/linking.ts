import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { devDependencies } from '../../package.json';
import { listFiles, installed, PLATFORMS, projectRoot, runTool, type PhonePlatform } from './tools';

interface ExpoModules {
  modules: { packageName: string }[];
  configuration?: { buildFromSource?: string[] };
}

async function autolinking<T>(command: string, platform: string): Promise<T> {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(await runTool('expo/bin/autolinking', args)) as T;
}

/** Expo ships Android modules already compiled, and would link those in place of patched source. */
async function ignoredPatches({ modules, configuration }: ExpoModules): Promise<string[]> {
  const folder = path.join(projectRoot, 'patches');
  const patches = await Promise.all(
    (await listFiles(folder)).map((file) => readFile(path.join(folder, file), 'utf8')),
  );
  const changedFiles = patches.flatMap((patch) => patch.match(/(?<=^\+\+\+ b\/).*/gm) ?? []);
  const usedOnAndroid = changedFiles.filter((file) => !file.includes('/ios/'));
  return modules
    .map(({ packageName }) => packageName)
    .filter((name) => usedOnAndroid.some((file) => file.startsWith(`node_modules/${name}/`)))
    .filter((name) => !configuration?.buildFromSource?.includes(name))
    .map((name) => `${name} is patched: list it in expo.autolinking.android.buildFromSource.`);
}

const expoModules = (platform: PhonePlatform): Promise<ExpoModules> =>
  autolinking('resolve', platform === 'ios' ? 'apple' : platform);

export async function linkedLibraries(platform: PhonePlatform): Promise<string[]> {
  const { modules } = await expoModules(platform);
  const others = await autolinking<{ dependencies: object }>('react-native-config', platform);
  return [
    ...new Set([...modules.map((it) => it.packageName), ...Object.keys(others.dependencies)]),
  ];
}

async function linkingProblems(platform: PhonePlatform): Promise<string[]> {
  const linked = await linkedLibraries(platform);
  const unlinked = Object.keys(devDependencies)
    .filter((name) => existsSync(installed(name, 'android/build.gradle')) && !linked.includes(name))
    .map((name) => `${name} has native code that is not linked on ${platform}.`);
  if (platform === 'ios') return unlinked;
  return [...unlinked, ...(await ignoredPatches(await expoModules(platform)))];
}

export async function checkAutolinking(): Promise<string[]> {
  return (await Promise.all(PLATFORMS.map(linkingProblems))).flat();
}

export async function checkCodegen(scratch: string): Promise<string[]> {
  const script = 'react-native/scripts/generate-codegen-artifacts.js';
  for (const platform of PLATFORMS) {
    await runTool(script, ['-p', projectRoot, '-t', platform, '-o', path.join(scratch, platform)]);
  }
  const providers = (await listFiles(scratch)).find((file) =>
    file.endsWith('RCTModuleProviders.mm'),
  );
  if (!providers) return ['Codegen wrote no list of iOS module providers.'];
  // As published, the date picker names a provider that raises an error at every launch.
  return (await readFile(path.join(scratch, providers), 'utf8')).includes('RNDatePickerManager')
    ? ['The libraries are not patched: run "npx patch-package".']
    : [];
}
