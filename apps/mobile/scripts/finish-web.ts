// Runs after the web export, on the folder given as its argument.
import { precompress } from './precompress';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: finish-web.ts <exported folder>');

precompress(folder);
