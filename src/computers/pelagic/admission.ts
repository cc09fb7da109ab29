import { Fault } from '@/models/fault';
import { isFilledWith } from '@/wire/bytes';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';

import type { Pairing } from '../family';
import { KIND, OUTCOME, request, unwantedOutcome, type Channel } from './channel';

const ACCESS_CODE = 0xfa;
const PIN = 0xfb;
const CODE_SIZE = 16;
const PIN_DIGITS = 6;
const MOST_PINS = 3;

/** Presents the stored access code, or earns a new one with the PIN on the computer's screen. */
export async function gainAdmission(channel: Channel, pairing: Pairing): Promise<void> {
  let code = pairing.accessCode ?? new Uint8Array(CODE_SIZE);
  // Each code that fails makes the computer show a new PIN.
  for (let pinCount = 0; !(await presentCode(channel, code)); pinCount++) {
    if (pinCount === MOST_PINS) throw new Fault('refused', 'The computer rejects its own code');
    const issued = await presentPin(channel, await pairing.askPin(pinCount > 0));
    if (issued) {
      code = issued;
      await pairing.keepAccessCode(code);
    } else if (pinCount + 1 === MOST_PINS) {
      throw new Fault('pin-rejected', `${MOST_PINS} PINs were wrong`);
    }
  }
}

function presentCode(channel: Channel, code: Uint8Array): Promise<boolean> {
  const command = { label: 'access code', kind: KIND.data, code: ACCESS_CODE, payload: code };
  return channel.withRetries(async () => {
    await channel.expect(request('announce access code', ACCESS_CODE), OUTCOME.goOn);
    const reply = await channel.ask(command);
    if (reply.outcome === OUTCOME.rejected) return false;
    if (reply.outcome !== OUTCOME.finished) throw unwantedOutcome(command, reply);
    // A code of zeros is "finished" too, but admits nobody.
    return !isFilledWith(code, 0);
  });
}

/** Gives the new access code. How a wrong PIN is answered is unknown, so all else counts as one. */
async function presentPin(channel: Channel, typed: string): Promise<Uint8Array | null> {
  const pin = typed.replace(/[\s.-]/g, '').padStart(PIN_DIGITS, '0');
  if (pin.length > PIN_DIGITS || /\D/.test(pin)) return null;
  await channel.withRetries(() => channel.expect(request('announce PIN', PIN), OUTCOME.goOn));
  const command = { label: 'PIN', kind: KIND.data, code: PIN, payload: [...pin].map(Number) };
  return nullOn(REPLY_FAULTS_OR_REFUSAL, channel.expect(command, OUTCOME.finished, CODE_SIZE));
}
