import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Waiting } from '@/components/Progress';
import type { Scan } from '@/computers/diveComputerLink';
import { i18n } from '@/lib/i18n';
import { phone } from '@/lib/phone';

import { FaultNotice } from '../faults/FaultNotice';

export function notFoundAdvice(): string {
  const advice = i18n.t('scan.notFoundAdvice');
  return phone.scansNeedLocation ? `${advice} ${i18n.t('scan.locationAdvice')}` : advice;
}

export function ScanStatus({ scan, onRetry }: { scan: Scan; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { state, fault } = scan;
  if (state === 'scanning') return <Waiting label={t('scan.searching')} />;
  if (state === 'waiting') return <Waiting label={t('scan.waiting', { seconds: scan.waitSec })} />;
  // The scan starts by itself once Bluetooth is on.
  if (state === 'bluetooth-off' || state === 'bluetooth-unsupported')
    return <FaultNotice kind={state} />;
  return (
    <>
      {state === 'timed-out' ? (
        <Notice tone="warn" title={t('scan.notFound')} message={notFoundAdvice()} />
      ) : (
        <FaultNotice kind={state === 'failed' ? (fault?.kind ?? 'scan-failed') : state} />
      )}
      <Button label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
