import { parseArgs } from 'node:util';

import { toFault } from '@/models/fault';

import { download, setClock } from './peerCommands';
import { printDecoded, printUddf } from './recordCommands';

const USAGE = `Usage:
  probe decode FAMILY:MODEL:FILE...
  probe uddf [--subsurface] FAMILY:MODEL:FILE...
  probe download --peer COMMAND --store FILE [--smart]
  probe set-clock --peer COMMAND`;

async function main(): Promise<number> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      peer: { type: 'string' },
      store: { type: 'string' },
      smart: { type: 'boolean' },
      subsurface: { type: 'boolean' },
    },
  });
  const [command, ...records] = positionals;
  const { peer, store, smart, subsurface } = values;
  if (command === 'decode' && records.length > 0) return printDecoded(records);
  if (command === 'uddf' && records.length > 0) {
    return printUddf(records, subsurface ? 'subsurface' : 'standard');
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
