import type { Channel } from './channel';

const IDENTIFY = { code: 0xc2, label: 'identity' };
const IDENTITY = { size: 140, product: 0x46, productSize: 16, firmware: 0x56, firmwareSize: 8 };

interface Nameplate {
  name: string;
  firmware: string | null;
  /** On a model with large packets, this shows that the MTU is too small for whole replies. */
  cameInPieces: boolean;
}

/** Every model answers this alike, so it comes first and decides the protocol. */
export function readNameplate(channel: Channel): Promise<Nameplate> {
  return channel.lockstep.run(async () => {
    const block = await channel.ask(IDENTIFY, IDENTITY.size);
    const cameInPieces = channel.wasReplyCut;
    if (cameInPieces) await channel.requireSilence();
    return {
      name: block.ascii(IDENTITY.product, IDENTITY.productSize),
      firmware: block.ascii(IDENTITY.firmware, IDENTITY.firmwareSize) || null,
      cameInPieces,
    };
  });
}
