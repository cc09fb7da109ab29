import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { PageTitle, ScrollPage } from '@/components/Page';
import type { NearbyComputer } from '@/computers/diveComputerLink';
import { NearbyRow } from '@/features/pairing/NearbyRow';
import { PairingSheet } from '@/features/pairing/PairingSheet';
import { ScanStatus } from '@/features/pairing/ScanStatus';
import { useScan } from '@/features/pairing/useScan';
import { WakeHelp } from '@/features/pairing/WakeHelp';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<NearbyComputer | null>(null);
  const scan = useScan(chosen !== null);
  return (
    <ScrollPage header={<BackHeader title={t('scan.title')} />}>
      <PageTitle title={t('scan.heading')} subtitle={t('scan.subtitle')} />
      {scan.computers.length > 0 && (
        <Group>
          {scan.computers.map((computer) => (
            <NearbyRow
              key={computer.bleId}
              computer={computer}
              onPress={() => setChosen(computer)}
            />
          ))}
        </Group>
      )}
      <ScanStatus scan={scan} onRetry={scan.restart} />
      {scan.state === 'timed-out' && <WakeHelp />}
      {chosen && <PairingSheet computer={chosen} onClose={() => setChosen(null)} />}
    </ScrollPage>
  );
}
