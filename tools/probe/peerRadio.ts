import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { Fault } from '@/models/fault';
import { bytesToHex, hexToBytes } from '@/wire/bytes';
import type {
  Advertisement,
  ConnectOptions,
  Gatt,
  GattTable,
  Radio,
  RadioState,
} from '@/wire/gatt';
import type { Cancel } from '@/wire/timer';

import type { VirtualTimer } from '../node/virtualTimer';

const PEER_ID = 'peer';

interface Reply {
  name: string;
  mtu: number;
  services: GattTable;
  data: string;
  pin: string | null;
  notify?: { char: string; data: string }[];
  error?: string;
  disconnected?: boolean;
}

/** A radio with one computer in range: a program that speaks GATT as lines of JSON. */
export class PeerRadio implements Radio {
  private readonly timer: VirtualTimer;
  private readonly peer;
  private readonly lines: AsyncIterator<string>;
  private readonly listeners = new Map<string, (packet: Uint8Array) => void>();
  private onLost: ((fault: Fault) => void) | null = null;
  private hasFallen = false;

  constructor(command: string, timer: VirtualTimer) {
    this.timer = timer;
    this.peer = spawn(command, { shell: true, stdio: ['pipe', 'pipe', 'inherit'] });
    // A peer that has died shows as the end of its output.
    this.peer.stdin.on('error', () => undefined);
    this.lines = createInterface(this.peer.stdout)[Symbol.asyncIterator]();
  }

  async prepare(): Promise<RadioState> {
    return 'ready';
  }

  onStateChange(): Cancel {
    return () => undefined;
  }

  scan(onAdvertisement: (seen: Advertisement) => void, onFault: (fault: Fault) => void): Cancel {
    this.ask({ op: 'hello' }).then(
      ({ name }) =>
        onAdvertisement({ bleId: PEER_ID, localName: name, cachedName: null, rssi: null }),
      onFault,
    );
    return () => undefined;
  }

  async connectedDevices(): Promise<Advertisement[]> {
    return [];
  }

  async connect(_bleId: string, { onLost }: ConnectOptions): Promise<Gatt> {
    if (this.hasFallen) throw new Fault('connect-failed', 'The peer is out of reach');
    const { mtu, services } = await this.ask({ op: 'hello' });
    this.onLost = onLost;
    return {
      mtu,
      services,
      subscribe: async ({ uuid }, onPacket) => {
        this.listeners.set(uuid, onPacket);
        await this.ask({ op: 'subscribe', char: uuid });
      },
      write: async ({ uuid, withResponse }, packets) => {
        const request = { op: 'write', char: uuid, response: withResponse };
        await Promise.all(
          packets.map((packet) => this.ask({ ...request, data: bytesToHex(packet) })),
        );
      },
      read: async ({ uuid }) => hexToBytes((await this.ask({ op: 'read', char: uuid })).data),
      disconnect: async () => this.listeners.clear(),
    };
  }

  async pinOnScreen(): Promise<string> {
    return (await this.ask({ op: 'state' })).pin ?? '';
  }

  close(): void {
    this.peer.stdin.end();
  }

  private async ask(request: object): Promise<Reply> {
    this.peer.stdin.write(`${JSON.stringify(request)}\n`);
    const line = await this.timer.standStillFor(this.lines.next());
    const reply = (line.done ? { disconnected: true } : JSON.parse(line.value)) as Reply;
    for (const { char, data } of reply.notify ?? []) this.listeners.get(char)?.(hexToBytes(data));
    if (reply.disconnected) {
      const fault = new Fault('link-lost', 'The peer dropped the link');
      this.hasFallen = true;
      this.onLost?.(fault);
      throw fault;
    }
    if (reply.error) throw new Fault('refused', `The peer objects: ${reply.error}`);
    return reply;
  }
}
