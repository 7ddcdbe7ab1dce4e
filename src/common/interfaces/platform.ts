import type { AxiosAdapter } from 'axios';
import type { Pdfs } from './pdfs';
import type { Jpeg, JpegSize, Picture } from './pictures';
import type { Pixels } from './pixels';
import type { RecognizedPage } from './recognizedText';

export type Cancel = () => void;

export interface Clock {
  /** Wall-clock milliseconds, which the user or the network may move. */
  now(): number;
  after(delayMs: number, run: () => void): Cancel;
}

/** Small text values. A write resolves once it is on disk, and `setMany` is all or nothing. */
export interface Records {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Durable page files, under names that stay valid when the app's folder moves. */
export interface Files {
  /** Stores the picture under `name`, whole or not at all. The caller still releases it. */
  keep(file: Picture, name: string): Promise<void>;
  /** Null if there is no such file. Releasing the picture leaves the file in place. */
  open(name: string): Promise<Picture | null>;
  /** In bytes, as stored now. Null if there is no such file. */
  size(name: string): Promise<number | null>;
  list(): Promise<string[]>;
  /** Removing a file that is not there succeeds. */
  remove(name: string): Promise<void>;
}

export type QuarterTurns = 0 | 1 | 2 | 3;

export interface Images {
  /**
   * Decodes once, turns clockwise, and encodes a page and its thumbnail: upright, on white, never
   * enlarged, with no metadata. Rejects if the source is no picture.
   */
  encode(
    source: Picture,
    options: { page: JpegSize; thumbnail: JpegSize; turns: QuarterTurns },
  ): Promise<{ page: Jpeg; thumbnail: Jpeg }>;
}

export interface Ocr {
  /** Reads the picture as if it had been turned clockwise first. */
  read(picture: Picture, turns: QuarterTurns): Promise<RecognizedPage>;
  /** Whether `read` can work now, with no download. Absent where it always can. */
  isReady?(): Promise<boolean>;
  /** Starts a ready engine ahead of a reading, where that takes time. */
  warmUp?(): Promise<void>;
  /** Fetches the engine, where it is not part of the app. */
  download?(signal: AbortSignal): Promise<void>;
}

/** One secret, kept on this device only. */
export interface Secrets {
  get(): Promise<string | null>;
  set(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PasswordHasher {
  /** For a new hash: as many as this device can do while its user waits. */
  rounds: number;
  /** The 32 bytes of PBKDF2 with HMAC-SHA-256. The screen stays responsive meanwhile. */
  derive(password: string, salt: string, rounds: number): Promise<Uint8Array>;
}

/** `other` is any link that is not known to be Wi-Fi or wired: cellular, VPN or unknown. */
export type Connection = 'offline' | 'wifi' | 'wired' | 'other';

export interface Network {
  /** False in browsers that report every link as `other`. */
  tellsLinksApart: boolean;
  /** Reports the present connection soon after the call, then every change. */
  watch(listener: (connection: Connection) => void): Cancel;
}

export interface Lifecycle {
  /** Reports each move to the foreground (true) or out of it (false). */
  watch(listener: (foreground: boolean) => void): Cancel;
}

export interface Background {
  /**
   * Asks the system to run the app while it is not in view and there is a connection, or withdraws
   * that. The system decides when, and whether at all. It may be told the same thing again.
   */
  requestRuns(wanted: boolean): Promise<void>;
}

export type GalleryResult =
  { outcome: 'picked'; pictures: Picture[] } | { outcome: 'cancelled' | 'denied' | 'unreadable' };

export interface Gallery {
  /** `maxCount` (1 or more) is a hint: not every picker can enforce it. Call from a tap. */
  pick(maxCount: number): Promise<GalleryResult>;
}

export interface Device {
  /** In a browser, the address that served the app, the only one it may use. Null on a phone. */
  homeServer: string | null;
  /** A BCP 47 tag. */
  locale(): string;
  /** Null if the system will not say. */
  freeBytes(): Promise<number | null>;
  /** Asks the system never to evict our data, and resolves with its answer. */
  keepData(): Promise<boolean>;
  /** Resolves false where there are no settings to open, so that the caller can explain instead. */
  openSettings(): Promise<boolean>;
  /**
   * Offers the text to other apps, or downloads it as `fileName` in a browser that cannot. It also
   * resolves if the user backs out. Call from a tap.
   */
  shareText(text: string, fileName: string): Promise<void>;
}

export interface Snackbar {
  show(text: string): void;
}

/** Ids, counts and codes: never a password, a token or anything that a user typed or photographed. */
export type LogDetails = Record<string, string | number | boolean | undefined>;

/** A short stored record of what went wrong. Adding to it never throws and is not waited for. */
export interface Log {
  /** `event` is a fixed phrase, such as "page upload failed". */
  info(event: string, details?: LogDetails): void;
  error(event: string, error: unknown, details?: LogDetails): void;
  /** The latest entries, oldest first. */
  read(): Promise<string>;
}

export interface Platform {
  clock: Clock;
  log: Log;
  /** A random version 4 UUID in lower case. */
  newId(): string;
  records: Records;
  files: Files;
  images: Images;
  pixels: Pixels;
  /** Absent where there is no screen. */
  pdfs?: Pdfs;
  ocr: Ocr;
  secrets: Secrets;
  passwordHasher: PasswordHasher;
  network: Network;
  lifecycle: Lifecycle;
  background: Background;
  gallery: Gallery;
  device: Device;
  snackbar: Snackbar;
  /**
   * Carries every request. `config.url` is absolute; `config.data` is JSON text, a `FileBody` or
   * nothing. It resolves with any status and the body as text, follows no redirect, keeps no
   * cache and no deadline, and stops when `config.signal` aborts. It rejects with a
   * `TransportError` where it knows the cause.
   */
  http: AxiosAdapter;
}
