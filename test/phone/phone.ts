import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import type { NetInfoStateType } from '@react-native-community/netinfo';
import type { TextLine } from '@react-native-ml-kit/text-recognition';
import type { PickerErrorCode } from 'react-native-image-crop-picker';
import type { DeviceType } from 'react-native-vision-camera';

/** What a test sets and reads of the pretend phone. Every test starts with a new one. */
export interface Phone {
  /** Change with `setNetwork`. */
  network: `${NetInfoStateType}`;
  /** Change with `setAppState`. */
  appState: 'active' | 'inactive' | 'background';
  /** What the app has asked the system to run. */
  backgroundTask: { name: string; minimumInterval: number } | null;
  /** PEM authorities that the phone trusts. */
  authorities: string[];
  /** Resolves when that many bytes have crossed the link; rejects if `timeoutMs` passes first. */
  cross(bytes: number, timeoutMs: number): Promise<void>;
  /** How long the server's first address takes to fail, given the connect timeout. */
  waitForDeadAddress(timeoutMs: number): Promise<void>;
  /** Of the system's own messages. */
  language: 'en' | 'es';
  /** What stopped the screen or JavaScript for as long as the user stayed away or a download took. */
  freezes: string[];
  /** The name of the drawing call at which the user next leaves the app. */
  leavesAtGlCall: string | null;
  /** What Android's document providers hold, by `content://` URI. */
  providedFiles: Map<string, Buffer>;
  camera: 'present' | 'noFlash' | 'missing' | 'inUse';
  /** The rear camera's devices, and the one that is running. */
  lenses: DeviceType[];
  lensInUse: { type: DeviceType; zoom: unknown } | null;
  cameraPermission: 'authorized' | 'not-determined' | 'denied';
  /** The user's answer to the system's camera prompt. */
  allowsCamera: boolean;
  cameraPrompts: number;
  /** What the camera sees next, in turn. After these, a plain grey picture. */
  photos: Buffer[];
  flashModes: string[];
  /** A shot is taken once this resolves, if the camera is still running by then. */
  focusing: Promise<void>;
  /** Null bytes are a photo that cannot be fetched, such as one in the cloud while offline. */
  gallery: { name: string; bytes: Buffer | null }[] | PickerErrorCode;
  textLines: Pick<TextLine, 'text' | 'frame' | 'cornerPoints'>[] | Error;
  picturesRead: Buffer[];
  /** Null makes the reading fail. */
  freeBytes: number | null;
  diskFull: boolean;
  graphicsFail: boolean;
  recordsUnreadable: boolean;
  records: Map<string, string>;
  keychain: Map<string, string>;
  snackbars: string[];
  /** Texts handed to the system's share sheet. */
  shared: string[];
  excludedFromBackup: string[];
  /** Native images and contexts that have not been released. */
  imagesInMemory: number;
}

const root = mkdtempSync(`${tmpdir()}/phone-`);

export const folders = {
  DocumentDir: `${root}/Documents`,
  LibraryDir: `${root}/Library`,
  CacheDir: `${root}/Library/Caches`,
};

/** iOS's temporary folder, which blob-util does not name. */
export const iosTemporaryFolder = `${root}/tmp`;

/** How the fakes hear of changes: `network` and `appState`. */
export const changes = new EventEmitter().setMaxListeners(0);

function newPhone(): Phone {
  return {
    network: 'wifi',
    appState: 'active',
    backgroundTask: null,
    authorities: [],
    cross: async () => {},
    waitForDeadAddress: async () => {},
    language: 'en',
    freezes: [],
    leavesAtGlCall: null,
    providedFiles: new Map(),
    camera: 'present',
    lenses: ['wide-angle'],
    lensInUse: null,
    cameraPermission: 'not-determined',
    allowsCamera: true,
    cameraPrompts: 0,
    photos: [],
    flashModes: [],
    focusing: Promise.resolve(),
    gallery: 'E_PICKER_CANCELLED',
    textLines: [],
    picturesRead: [],
    freeBytes: 8e9,
    diskFull: false,
    graphicsFail: false,
    recordsUnreadable: false,
    records: new Map(),
    keychain: new Map(),
    snackbars: [],
    shared: [],
    excludedFromBackup: [],
    imagesInMemory: 0,
  };
}

export const phone = newPhone();

export function setNetwork(network: Phone['network']): void {
  phone.network = network;
  changes.emit('network');
}

export function setAppState(state: Phone['appState']): void {
  phone.appState = state;
  changes.emit('appState', state);
}

export function removePhone(): void {
  rmSync(root, { recursive: true, force: true, maxRetries: 3 });
}

export function resetPhone(): void {
  removePhone();
  for (const folder of Object.values(folders)) mkdirSync(folder, { recursive: true });
  Object.assign(phone, newPhone());
  changes.emit('network');
}
