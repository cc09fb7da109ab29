import { exportDives } from '@/services/export/exportDives';

/** `before(n)` runs ahead of the nth append, counted from 0, and may throw. */
export function recordingOutbox(before = (_n) => {}) {
  const files = [];
  function create(name, type) {
    const file = {
      name,
      type,
      parts: [],
      isDiscarded: false,
      append(text) {
        before(file.parts.length);
        file.parts.push(text);
      },
      share: async () => {},
      discard: () => void (file.isDiscarded = true),
    };
    files.push(file);
    return file;
  }
  return { files, create };
}

export const listedIds = async ({ store }) => (await store.dives.list()).map(({ id }) => id);

export function exportContext(rig, outbox = recordingOutbox()) {
  return { ...rig.context, outbox, generator: { name: 'Exporter', version: '1.2.3' } };
}

/** Of every dive, as UDDF, unless the request says otherwise. */
export async function exportFrom(rig, { outbox = recordingOutbox(), ...request } = {}) {
  const all = { diveIds: await listedIds(rig), format: 'uddf' };
  const result = await exportDives(exportContext(rig, outbox), { ...all, ...request });
  return { ...result, text: result.file.parts.join('') };
}
