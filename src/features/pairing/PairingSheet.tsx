import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Waiting } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import { recognise } from '@/computers/catalog';
import type { NearbyComputer } from '@/computers/diveComputerLink';
import { useAttempt } from '@/hooks/useAttempt';
import type { Device } from '@/models/device';
import { isFault } from '@/models/fault';
import { pair } from '@/services/pairing';
import { app } from '@/setup';
import { refreshLibrary } from '@/stores/library';
import { showToast } from '@/stores/toast';

import { NameSheet } from '../devices/NameSheet';
import { FaultNotice } from '../faults/FaultNotice';
import { ShareLogButton } from '../faults/ShareLogButton';

function openDevice({ id }: Device): void {
  router.replace({ pathname: '/device/[id]', params: { id } });
}

/** Connects as it opens, then asks for a name. Closing it cancels the connection. */
export function PairingSheet({
  computer,
  onClose,
}: {
  computer: NearbyComputer;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const pairing = useAttempt(async (signal) => {
    try {
      const { device, isNew } = await app().keepAwake(() => pair(app(), computer, signal));
      await refreshLibrary();
      if (isNew || signal.aborted) return device;
      showToast({ tone: 'good', title: t('scan.alreadySaved', { name: device.customName }) });
      openDevice(device);
    } catch (error) {
      // The diver declined to enter a PIN.
      if (!isFault(error, 'cancelled') || signal.aborted) throw error;
      onClose();
    }
  });
  const { result: added, fault, again: retry } = pairing;

  if (added) return <NameSheet device={added} onClose={() => openDevice(added)} />;
  return (
    <Sheet title={computer.label} onClose={fault ? onClose : undefined}>
      {fault ? (
        <>
          <FaultNotice kind={fault.kind} family={recognise(computer.advertisedName)?.family.id} />
          <Button label={t('common.retry')} onPress={retry} />
          <ShareLogButton />
        </>
      ) : (
        <>
          <Waiting label={t('scan.connecting')} />
          <Button label={t('common.cancel')} kind="bordered" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
