import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expo } from '../../app.json';
import { linkedLibraries } from './linking';
import { listFiles, installed } from './tools';

const SOURCE = /\.(h|m|mm|swift)$/;
const NOT_COMPILED = /(^|\/)(node_modules|android|windows|macos|[eE]xamples?|Tests)\//;

/** The App Store refuses a build that links one of these without its string, used or not. */
const PURPOSE_STRINGS = {
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSFaceIDUsageDescription: /LAContext/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /requestAccess\(for: \.audio\)|requestRecordPermission/,
  NSMotionUsageDescription: /CMMotion\w*Manager|CMPedometer/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
};

export interface Source {
  /** From node_modules. */
  file: string;
  text: string;
}

async function readSources(library: string): Promise<Source[]> {
  const files = await listFiles(installed(library));
  const sources = [];
  for (const file of files.filter((name) => SOURCE.test(name) && !NOT_COMPILED.test(name))) {
    const text = await readFile(installed(library, file), 'utf8');
    sources.push({ file: `${library}/${file}`, text });
  }
  return sources;
}

/** The prebuilt core is a framework, whose headers are found only as `<React/Name.h>`. */
export function quotedImports(library: Source[], reactHeaders: Set<string>): string[] {
  const own = new Set(library.map(({ file }) => path.basename(file)));
  return library.flatMap(({ file, text }) =>
    Array.from(text.matchAll(/^\s*#\s*(?:import|include)\s+"([^"/]+)"/gm), ([, name = '']) => name)
      .filter((name) => reactHeaders.has(name) && !own.has(name))
      // A file that tests for the header can fall back on the framework form.
      .filter((name) => !text.includes('__has_include') || !text.includes(`<React/${name}>`))
      .map((name) => `${file} imports "${name}": patch it to <React/${name}>.`),
  );
}

export function missingPurposeStrings(sources: Source[], infoPlist: object): string[] {
  return Object.entries(PURPOSE_STRINGS).flatMap(([key, api]) => {
    const user = key in infoPlist ? undefined : sources.find(({ text }) => api.test(text));
    return user ? [`${user.file} needs ${key} in app.json.`] : [];
  });
}

export async function checkIosSources(): Promise<string[]> {
  const libraries = await Promise.all((await linkedLibraries('ios')).map(readSources));
  const core = await Promise.all(
    ['React', 'Libraries'].map((folder) => listFiles(installed('react-native', folder))),
  );
  const reactHeaders = new Set(core.flat().map((file) => path.basename(file)));
  return [
    ...libraries.flatMap((library) => quotedImports(library, reactHeaders)),
    ...missingPurposeStrings(libraries.flat(), expo.ios.infoPlist),
  ];
}
