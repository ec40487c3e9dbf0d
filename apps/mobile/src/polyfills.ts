import { Buffer } from 'buffer';

// Hermes has no Buffer, and without one bip39 reports valid recovery words as invalid.
Object.assign(globalThis, { Buffer });
