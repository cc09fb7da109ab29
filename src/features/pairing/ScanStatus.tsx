import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Waiting } from '@/components/Progress';
import type { Scan } from '@/computers/diveComputerLink';
import { phone } from '@/lib/phone';

import { FaultNotice } from '../faults/FaultNotice';

export function ScanStatus({ scan, onRetry }: { scan: Scan; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { state, fault } = scan;
  if (state === 'scanning') return <Waiting label={t('scan.searching')} />;
  // The scan starts by itself once Bluetooth is on.
  if (state === 'bluetooth-off' || state === 'bluetooth-unsupported')
    return <FaultNotice kind={state} />;
  const advice = [t('scan.notFoundAdvice'), phone.scansNeedLocation && t('scan.locationAdvice')];
  return (
    <>
      {state === 'timed-out' ? (
        <Notice tone="warn" title={t('scan.notFound')} message={advice.filter(Boolean).join(' ')} />
      ) : (
        <FaultNotice kind={state === 'failed' ? (fault?.kind ?? 'scan-failed') : state} />
      )}
      <Button label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
