// Runs after the web export, on the folder given as its argument.
import { addOfflineSupport } from './offline/add-offline-support';
import { precompress } from './precompress';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: finish-web.ts <exported folder>');

addOfflineSupport(folder);
precompress(folder);
