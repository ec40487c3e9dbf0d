import { config } from 'zod';

// zod otherwise compiles schemas with `new Function`, which the Content-Security-Policy forbids.
// main.tsx imports this module before any module that declares a schema.
config({ jitless: true });
