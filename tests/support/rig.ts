import { expect } from '@jest/globals';

import { Downloader } from '@/services/download/downloader';
import { pair } from '@/services/pairing';
import { StandInRadio } from '@/standin/standInRadio';
import { bytesToHex } from '@/wire/bytes';

import { createNodeContext } from '../../tools/node/nodeContext';
import { connectSqlite, IN_MEMORY } from '../../tools/node/sqlite';
import { VirtualTimer } from '../../tools/node/virtualTimer';

export const NOW = Date.UTC(2026, 5, 15, 10, 0, 0, 400);

export const toPhone = ({ direction }) => direction === 'to-phone';
export const toComputer = (packet) => !toPhone(packet);

/** The app's real link, drivers, services and SQL, around one simulated computer on a virtual timer. */
export async function createRig(computer, options: any = {}) {
  const { mtu = 247, utcOffsetMin = 330, wrapSql = (sql) => sql } = options;
  const timer = new VirtualTimer({ startsAt: NOW, utcOffsetMin });
  const radio = new StandInRadio(timer);
  const presence = radio.place(computer, { mtu });
  const sql = options.sql ?? (await connectSqlite(IN_MEMORY));

  const rig: any = {
    computer,
    timer,
    radio,
    presence,
    sql,
    /** Replace it to play a diver who mistypes or cancels. */
    askPin: async () => rig.presence.computer.pin,

    /** As after the app is killed: all is forgotten but the database. */
    async restart() {
      radio.dropLinks();
      const connect = async () => wrapSql(sql);
      const askPin = (request) => rig.askPin(request);
      rig.context = await createNodeContext({ connect, radio, timer, askPin });
      rig.link = rig.context.link;
      rig.store = rig.context.store;
      rig.downloader = new Downloader(rig.context);
    },

    async pair(which = rig.presence) {
      const address = { bleId: which.bleId, advertisedName: which.computer.advertisedName };
      rig.device = (await pair(rig.context, address)).device;
      return rig.device;
    },

    /** Pairs first if need be. Gives the session as it ended. */
    async download(mode = 'full', request = {}) {
      const { id } = rig.device ?? (await rig.pair());
      return rig.downloader.download({ deviceId: id, mode, ...request });
    },

    /** A dive ends the connection, as it does in life. */
    goDiving(count, changes) {
      radio.dropLinks();
      computer.logDives(count, changes);
    },

    /** The raw records in the list, in hex and sorted. */
    async storedRecords() {
      const records = [];
      for (const { id } of await rig.store.dives.list()) {
        records.push((await rig.store.records.get({ kind: 'dive', id })).bytes);
      }
      return asSortedHex(records);
    },

    /** Applies a mishap to the nth packet from now, counted from 0, of those that match. */
    atPacket(n, mishap, matches = (_packet) => true) {
      let seen = 0;
      radio.interfere = (packet) => {
        if (!matches(packet) || seen++ !== n) return undefined;
        return typeof mishap === 'function' ? mishap(packet) : mishap;
      };
    },

    /** Loses the link a packet after the computer has sent that many more dives. */
    loseLinkAfterDives(count) {
      const limit = computer.sentDives.length + count;
      let writes = 0;
      radio.interfere = ({ direction }) => {
        if (computer.sentDives.length < limit || direction !== 'to-computer' || ++writes < 2)
          return;
        radio.interfere = null;
        return 'lose-link';
      };
    },

    /** Frees the database's memory, which matters in tests that make hundreds of rigs. */
    close: () => sql.close(),
  };
  await rig.restart();
  return rig;
}

/** What only a finished download may change. */
export const downloadMarks = ({ sql }) =>
  sql.all('SELECT last_fingerprint, last_download_at FROM devices');

export function asSortedHex(records) {
  return records.map(bytesToHex).sort();
}

/** The list holds exactly these records, and the phone broke no rule in getting them. */
export async function expectInList(rig, records = rig.computer.dives) {
  expect(await rig.storedRecords()).toEqual(asSortedHex(records));
  expect(rig.radio.violations).toEqual([]);
}

/** The error that a promise rejects with. */
export function faultOf(promise) {
  return promise.then(
    () => Promise.reject(new Error('It did not fail')),
    (error) => error,
  );
}
