import { cp, readFile, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { listFiles, PLATFORMS, projectRoot, runTool } from './tools';

const INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** What Gradle, CocoaPods and the IDEs add to a project. */
const BUILD_PRODUCT =
  /(^|\/)(build|Pods|xcuserdata|[^/]+\.xcworkspace|\.(gradle|cxx|idea|kotlin|DS_Store|xcode\.env\.local)|Podfile\.lock|local\.properties)(\/|$)/;

/** Works on a copy, because Expo also rewrites package.json. */
async function prebuild(scratch: string): Promise<void> {
  for (const input of INPUTS) {
    await cp(path.join(projectRoot, input), path.join(scratch, input), { recursive: true });
  }
  const modules = 'node_modules';
  await symlink(path.join(projectRoot, modules), path.join(scratch, modules), 'junction');
  const template = path.join(projectRoot, modules, 'expo/template.tgz');
  await runTool('expo/bin/cli', ['prebuild', '--no-install', '--template', template], scratch);
}

/** Null for a missing file. Xcode's object ids are random, so they are numbered in order instead. */
async function comparable(file: string): Promise<string | null> {
  const text = await readFile(file, 'latin1').catch(() => null);
  if (!text || !file.endsWith('.pbxproj')) return text;
  const objectId = /\b[0-9A-F]{24}\b/g;
  const ids: string[] = text.match(objectId) ?? [];
  return text.replace(objectId, (id) => String(ids.indexOf(id)));
}

export async function generateProjects(scratch: string): Promise<void> {
  await prebuild(scratch);
  for (const platform of PLATFORMS) {
    const project = path.join(projectRoot, platform);
    await rm(project, { recursive: true, force: true });
    await cp(path.join(scratch, platform), project, { recursive: true });
  }
}

export async function checkDrift(scratch: string): Promise<string[]> {
  await prebuild(scratch);
  const problems = [];
  for (const platform of PLATFORMS) {
    const folders = [scratch, projectRoot].map((root) => path.join(root, platform));
    for (const file of new Set((await Promise.all(folders.map(listFiles))).flat())) {
      if (BUILD_PRODUCT.test(file)) continue;
      const [generated, committed] = await Promise.all(
        folders.map((folder) => comparable(path.join(folder, file))),
      );
      if (generated !== committed) {
        problems.push(`${platform}/${file} differs from what "native generate" writes.`);
      }
    }
  }
  return problems;
}
