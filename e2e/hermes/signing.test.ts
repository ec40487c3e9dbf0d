import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { build, type Rolldown } from 'vite';
import { beforeAll, describe, expect, it } from 'vitest';
import { computeAnswers, MNEMONIC } from './answers.ts';

// hermes-engine-cli has the newest VM that Hermes publishes on npm; later packages hold only the compiler.
const BINARY_DIRECTORIES: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const binaryDirectory = BINARY_DIRECTORIES[`${process.platform}-${process.arch}`];

async function bundleForHermes() {
  const input = path.join(import.meta.dirname, 'main.js');
  const { output } = (await build({
    configFile: false,
    logLevel: 'error',
    build: { write: false, minify: false, rolldownOptions: { input, output: { format: 'iife' } } },
  })) as Rolldown.RolldownOutput;
  const preset = ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }];
  return transformSync(output[0].code, { filename: input, configFile: false, presets: [preset] })!.code!;
}

describe.runIf(binaryDirectory)('on the Hermes VM', () => {
  let answers: ReturnType<typeof computeAnswers>;

  beforeAll(async () => {
    const hermesPath = createRequire(import.meta.url).resolve(`hermes-engine-cli/${binaryDirectory}/hermes`);
    const input = await bundleForHermes();
    answers = JSON.parse(execFileSync(hermesPath, ['-O', '-w', '-'], { input, encoding: 'utf8' }));
  });

  it('derives the SEP-5 account', () => {
    expect(answers.publicKey).toBe('GC3MMSXBWHL6CPOAVERSJITX7BH76YU252WGLUOM5CJX3E7UCYZBTPJQ');
  });

  it('restores the recovery words from their entropy', () => {
    expect(answers.restoredMnemonic).toBe(MNEMONIC);
  });

  it('gives the SEP-53 signature', () => {
    expect(answers.messageSignature).toBe(
      'fO5dbYhXUhBMhe6kId/cuVq/AfEnHRHEvsP8vXh03M1uLpi5e46yO2Q8rEBzu3feXQewcQE5GArp88u6ePK6BA==',
    );
  });

  it.each(['sendEnvelope', 'fundEnvelope'] as const)('signs the same %s as Node', (name) => {
    expect(answers[name]).toBe(computeAnswers()[name]);
  });
});
