import Bluetooth from 'lucide-react-native/icons/bluetooth';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import type { NearbyComputer } from '@/computers/diveComputerLink';

const SIGNALS = [
  { fromDbm: -65, strength: 'strong', icon: SignalHigh },
  { fromDbm: -80, strength: 'fair', icon: SignalMedium },
  { fromDbm: -Infinity, strength: 'weak', icon: SignalLow },
] as const;

export function NearbyRow({
  computer,
  onPress,
}: {
  computer: NearbyComputer;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { label, advertisedName, isSupported, rssi } = computer;
  const signal = SIGNALS.find(({ fromDbm }) => rssi !== null && rssi >= fromDbm);
  // Many names hold the serial, which tells two of a kind apart.
  const details = [
    label.includes(advertisedName) ? null : advertisedName,
    signal ? t(`scan.signal.${signal.strength}`) : t('scan.connected'),
  ];
  return (
    <Row
      icon={signal?.icon ?? Bluetooth}
      tone={isSupported ? 'link' : 'muted'}
      title={label}
      subtitle={details.filter(Boolean).join(' · ')}
      value={isSupported ? undefined : t('scan.notSupported')}
      trailing={isSupported ? undefined : null}
      disabled={!isSupported}
      onPress={onPress}
    />
  );
}
