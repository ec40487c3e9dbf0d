import './vm-globals.js';
import '../../apps/mobile/src/polyfills.ts';
import { computeAnswers } from './answers.ts';

globalThis.print(JSON.stringify(computeAnswers()));
