import type { ComponentType } from 'react';
import type { ColorSchemeName, StyleProp, ViewStyle } from 'react-native';

/** Fixed at build time, so that a compromised server cannot change what the app signs. */
export interface AppConfig {
  apiUrl: string;
  platform: 'ios' | 'android';
  networkPassphrase: string;
  /** Hexadecimal. */
  escrowWasmHash: string;
  arbiterAccount: string;
  feeAccount: string;
  /** Stroops per transaction. */
  maxNetworkFee: bigint;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  /** With `requiresDeviceLock`, iOS destroys the item when the passcode is removed. */
  setItem(key: string, value: string, options?: { requiresDeviceLock: boolean }): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type DeviceUnlockType = 'none' | 'passcode' | 'fingerprint' | 'face';

export interface DeviceUnlock {
  getType(): Promise<DeviceUnlockType>;
  /** Shows the system prompt. Resolves to false if it is cancelled or fails. */
  authenticate(reason: string): Promise<boolean>;
}

export interface RandomSource {
  getBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  /** Prompts only if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
  QrScanner: ComponentType<QrScannerProps>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export type EvidenceSource = 'camera' | 'photos' | 'pdf';

export type ImageFormat = 'jpeg' | 'png';

export interface FilePicker {
  /** Resolves to an empty array if the picker is cancelled. */
  pick(source: EvidenceSource, maxCount: number): Promise<PickedFile[]>;
  /** Decodes `image` by its content, scales it to fit `maxDimension` pixels and encodes it as `format`. */
  compressImage(
    image: LocalFile,
    maxDimension: number,
    format: ImageFormat,
  ): Promise<{ uri: string; sizeBytes: number }>;
}

export interface DownloadRequest extends Omit<LocalFile, 'uri'> {
  url: string;
  headers: Record<string, string>;
}

export interface FileService {
  /** Appends `file` to a multipart body. */
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  download(request: DownloadRequest): Promise<LocalFile>;
  /** Deletes downloaded and exported files. */
  clearCache(): void;
}

export interface FileContent extends Omit<LocalFile, 'uri'> {
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Opens the system sheet that previews, saves or sends the file. */
  shareFile(file: LocalFile): Promise<void>;
  /** Shows the file in the system's viewer. */
  openFile(file: LocalFile): Promise<void>;
  shareContent(content: FileContent): Promise<void>;
  sharePdf(document: { name: string; html: string }): Promise<void>;
}

/** A modal day picker: it is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** `date` is some time on the picked day, in the device's time zone. */
  onSelect(date: Date): void;
  onDismiss(): void;
}

export interface PushMessage {
  title: string;
  body: string;
  agreementId: string | null;
}

export interface PushEvent extends PushMessage {
  /** True if the user tapped the alert; false if it only arrived. */
  isOpened: boolean;
}

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  /** Requests permission. Resolves to null if it is denied or the device has no token. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (event: PushEvent) => void): () => void;
  showLocalAlert(message: PushMessage): Promise<void>;
}

export interface ScreenCapture {
  /** Blocks screenshots and recording until `allow` has been called for every `key`. */
  prevent(key: string): Promise<void>;
  allow(key: string): Promise<void>;
}

/** Everything that the app needs from the phone. The entry point passes it to `registerApp`. */
export interface Services {
  config: AppConfig;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  deviceUnlock: DeviceUnlock;
  random: RandomSource;
  connectivity: Connectivity;
  camera: CameraService;
  filePicker: FilePicker;
  files: FileService;
  sharing: SharingService;
  DatePicker: ComponentType<DatePickerProps>;
  push: PushService;
  screenCapture: ScreenCapture;
  /** Themes the keyboard, dialogs and pickers. `unspecified` follows the phone. */
  setColorScheme(scheme: ColorSchemeName): void;
  /** Opens the app's page in the system settings, where permissions are changed. */
  openSystemSettings(): Promise<void>;
}
