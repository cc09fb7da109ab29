import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Waiting } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import type { NearbyComputer, ReachedComputer } from '@/computers/diveComputerLink';
import { useAttempt } from '@/hooks/useAttempt';
import type { Device } from '@/models/device';
import { stopIfCancelled } from '@/models/fault';
import { addDevice, decline, meet } from '@/services/pairing';
import { app } from '@/setup';
import { refreshLibrary, useLibrary } from '@/stores/library';
import { showToast } from '@/stores/toast';

import { NameSheet } from '../devices/NameSheet';
import { FaultNotice } from '../faults/FaultNotice';
import { toastFault } from '../faults/faultText';
import { ShareLogButton } from '../faults/ShareLogButton';

async function addAndOpen(computer: ReachedComputer, name?: string): Promise<Device> {
  const { device } = await addDevice(app(), computer, name);
  await refreshLibrary();
  router.replace({ pathname: '/device/[id]', params: { id: device.id } });
  return device;
}

/** Connects as it opens, then asks for a name. Nothing is added until that is saved. */
export function PairingSheet({
  computer,
  onClose,
}: {
  computer: NearbyComputer;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const pairing = useAttempt(async (signal) => {
    const met = await app().keepAwake(() => meet(app(), computer, signal));
    stopIfCancelled(signal);
    const isSaved = useLibrary.getState().devices.some(({ key }) => key === met.key);
    if (!isSaved) return { met, name: await app().store.devices.nameFor(met) };
    const { customName: name } = await addAndOpen(met);
    showToast({ tone: 'good', title: t('scan.alreadySaved', { name }) });
  }, onClose);
  const { result, fault, again: retry } = pairing;

  if (result) {
    const cancel = (): void => {
      decline(app(), result.met).catch(toastFault);
      onClose();
    };
    return (
      <NameSheet
        isNew
        computer={result.met}
        firstName={result.name}
        onSave={async (name) => void (await addAndOpen(result.met, name))}
        onCancel={cancel}
      />
    );
  }
  return (
    <Sheet title={computer.label} onClose={fault ? onClose : undefined} onBack={onClose}>
      {fault ? (
        <>
          <FaultNotice kind={fault.kind} family={computer.family} />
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
