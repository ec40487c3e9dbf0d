import { expect, it } from 'vitest';
import { buildFileName } from './evidence-file.ts';

it.each([
  ['Logo v2.final.PNG', 'Logo v2.final.png'],
  ['invoice.exe', 'invoice.png'],
  ['Dise%C3%B1o%20final.png', 'Diseño final.png'],
  ['100% done.png', '100% done.png'],
  ['../../notes/secret.png', 'secret.png'],
  ['C:\\Users\\ana\\photo.png', 'photo.png'],
  ['a"\r\nSet-Cookie: b.png', 'a Set-Cookie b.png'],
  ['nul%00byte.png', 'nulbyte.png'],
  ['photo\u202egnp.exe', 'photognp.png'],
  ['Screenshot at 10.15.32', 'Screenshot at 10.15.32.png'],
  ['...', 'evidence.png'],
  [`${'🎨'.repeat(300)}.png`, `${'🎨'.repeat(50)}.png`],
])('builds a safe name from upload name %#', (uploadedName, expectedName) => {
  expect(buildFileName(uploadedName, 'png')).toBe(expectedName);
});
