import { resetDevData } from './dev-data.ts';
import { exitWithError } from './exit-with-error.ts';

await resetDevData().catch(exitWithError);
console.log('The dev ledger and database are deleted. `npm run dev` creates them again.');
