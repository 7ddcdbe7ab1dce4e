import { readFileSync } from 'node:fs';
import path from 'node:path';

// Native code cannot run here. A fake keeps a fault until the installed source has the line that
// mends it, so that a lost patch or plugin fails a test.

const read = (file: string): string => readFileSync(path.join(__dirname, '../../..', file), 'utf8');

const BLOB_UTIL = 'node_modules/react-native-blob-util';
const androidRequest = read(
  `${BLOB_UTIL}/android/src/main/java/com/ReactNativeBlobUtil/ReactNativeBlobUtilReq.java`,
);
const activity = read('android/app/src/main/java/com/example/fieldcapture/MainActivity.kt');

export const nativeSource = {
  callsPerHost: Number(/setMaxRequestsPerHost\((\d+)\)/.exec(androidRequest)?.[1] ?? 5),
  longestConnectMs: Number(
    /connectTimeout\(Math\.min\(options\.timeout, (\d+)\)/.exec(androidRequest)?.[1] ?? Infinity,
  ),
  givesIosErrorCodes: read(`${BLOB_UTIL}/ios/ReactNativeBlobUtilRequest.mm`).includes(
    'error.domain, (long)error.code',
  ),
  losesInactiveGlContext: read('node_modules/expo-gl/ios/EXGLContext.mm').includes('isLost = YES'),
  keepsNewIntent: /onNewIntent[^}]*setIntent\(intent\)/.test(activity),
  dropsReplayedIntent: /savedInstanceState != null[^}]*setIntent\(Intent\(/.test(activity),
};
