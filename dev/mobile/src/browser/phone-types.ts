/** The state of the simulated phone's hardware, permissions and system settings. */
export interface PhoneControls {
  platform: 'ios' | 'android';
  unlockType: 'none' | 'passcode' | 'fingerprint' | 'face';
  /** Approves the lock screen's prompt without showing it. Every other prompt is still shown. */
  skipsLockScreen: boolean;
  /** `failing`: every call throws. `empty`: reads return nothing. */
  secureStorage: 'working' | 'failing' | 'empty';
  /** The system's text size; 2 is 200%. A change applies after a reload. */
  fontScale: number;
  isCameraAllowed: boolean;
  areNotificationsAllowed: boolean;
  /** The QR code that the scanner reads next. */
  scannedCode: string | null;
}

/** What the app has handed to the system since the page loaded. */
export interface PhoneLog {
  unlockPrompts: string[];
  shares: { name?: string; mimeType: string; content: string }[];
  alerts: { title: string; body: string }[];
  screenCaptureBlocks: string[];
}

declare global {
  interface Window {
    /** Set by tests before the app loads. `settings` replaces the EXPO_PUBLIC_* build settings. */
    phoneSetup?: { settings: Record<string, string>; controls: Partial<PhoneControls> };
    phone: {
      log: PhoneLog;
      setControls(changes: Partial<PhoneControls>): void;
      emitPush(event: { title: string; body: string; agreementId: string | null; isOpened: boolean }): void;
    };
  }
}
