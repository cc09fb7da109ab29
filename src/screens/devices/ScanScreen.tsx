import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { PageTitle, ScrollPage } from '@/components/Page';
import { TapGuard } from '@/components/TapGuard';
import type { NearbyComputer } from '@/computers/diveComputerLink';
import { NearbyRow } from '@/features/pairing/NearbyRow';
import { NotListed } from '@/features/pairing/NotListed';
import { PairingSheet } from '@/features/pairing/PairingSheet';
import { ScanStatus } from '@/features/pairing/ScanStatus';
import { useScan } from '@/features/pairing/useScan';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<NearbyComputer | null>(null);
  const scan = useScan(chosen !== null);
  return (
    <ScrollPage header={<BackHeader title={t('scan.title')} />}>
      <PageTitle title={t('scan.heading')} subtitle={t('scan.subtitle')} />
      {/* A row that comes or goes moves all that is under it. */}
      <TapGuard scene={`${scan.state} ${scan.computers.length}`} className="gap-4">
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
        <NotListed others={scan.others} />
      </TapGuard>
      {chosen && <PairingSheet computer={chosen} onClose={() => setChosen(null)} />}
    </ScrollPage>
  );
}
