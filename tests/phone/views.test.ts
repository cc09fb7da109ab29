import { describe, expect, it } from '@jest/globals';

import { perdix } from '../support/perdix';
import { INSETS, launchPhone } from './support/phone';

const hostsAbove = ({ parent }) =>
  parent ? [...(typeof parent.type === 'string' ? [parent] : []), ...hostsAbove(parent)] : [];
const hosts = (phone, matches) =>
  phone.screen().UNSAFE_root.findAll((node) => typeof node.type === 'string' && matches(node));

describe('the native views', () => {
  it('keep the navigator in place under a sheet and a dialog, and ignore a double tap', async () => {
    const phone = await launchPhone([perdix()]);
    await phone.pair();
    await phone.tap('Device Info');
    await phone.tap('Set Time');
    await phone.sees('Set the clock?');

    // Hiding a view that the phone has flattened re-parents all that is in it.
    const [navigator] = hosts(phone, ({ type }) => type === 'RNSScreenStack');
    const covered = [navigator, phone.screen().getByText('Clock', { hidden: true })];
    const hidden = covered.map((node) =>
      hostsAbove(node).filter(({ props }) => props['aria-hidden']),
    );
    expect(hidden.map((views) => views.map(({ props }) => props.collapsable))).toEqual([
      [false],
      [false],
    ]);

    const guards = hostsAbove(phone.screen().getByText('Set the clock?'));
    const swallowsTap = () =>
      guards.some(({ props }) => props.onStartShouldSetResponderCapture?.({}));
    expect(swallowsTap()).toBe(true);
    await phone.wait(500);
    expect(swallowsTap()).toBe(false);
  });

  it('give each dive a spoken label, in select mode and out of it', async () => {
    const phone = await launchPhone([perdix(1)]);
    await phone.fillList(1);
    // The phone reads this prop alone. Only React Native's own components turn aria-label into it.
    const spoken = () => phone.rows()[0].props.accessibilityLabel;
    expect(spoken()).toMatch(/2025.*Perdix 2/);
    await phone.tap('Select');
    expect(spoken()).toMatch(/2025.*Perdix 2/);
  });

  it.each([
    [false, INSETS.top],
    [true, 0],
  ])("with the stand-in's bar: %s, give the screens a top inset of %i", async (hasStandIn, top) => {
    const phone = await launchPhone([], { hasStandIn });
    expect(phone.lastInsets()).toEqual({ ...INSETS, top });
    expect(phone.screen().queryAllByLabelText('Stand-in controls')).toHaveLength(
      Number(hasStandIn),
    );
  });
});
