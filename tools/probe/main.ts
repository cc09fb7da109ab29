import { parseArgs } from 'node:util';

import { toFault } from '@/models/fault';

import { download, setClock } from './peerCommands';
import { printDecoded, printLog } from './recordCommands';

const USAGE = `Usage:
  probe decode RECORD...
  probe uddf RECORD...
  probe subsurface RECORD...
  probe download --peer COMMAND --store FILE [--smart]
  probe set-clock --peer COMMAND
A RECORD is FAMILY:MODEL:FILE, or a file from the app's "Share raw record".`;

async function main(): Promise<number> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      peer: { type: 'string' },
      store: { type: 'string' },
      smart: { type: 'boolean' },
    },
  });
  const [command, ...records] = positionals;
  const { peer, store, smart } = values;
  if (command === 'decode' && records.length > 0) return printDecoded(records);
  if ((command === 'uddf' || command === 'subsurface') && records.length > 0) {
    return printLog(records, command);
  }
  if (command === 'download' && peer && store)
    return download(peer, store, smart ? 'smart' : 'full');
  if (command === 'set-clock' && peer) return setClock(peer);
  throw new Error(USAGE);
}

main().then(
  (status) => (process.exitCode = status),
  (error: unknown) => {
    console.error(toFault(error).message);
    process.exitCode = 1;
  },
);
