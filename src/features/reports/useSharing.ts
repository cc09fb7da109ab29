import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toStorageFault } from '@/models/fault';

import { toastFailure } from '../faults/faultText';

export interface Sharing {
  isBusy: boolean;
  onPress(): void;
}

/** For a button that opens the share sheet. Android refuses a second one while the first is up. */
export function useSharing(share: () => Promise<unknown>): Sharing {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const isUnderWay = useRef(false);

  async function onPress(): Promise<void> {
    if (isUnderWay.current) return;
    setIsBusy((isUnderWay.current = true));
    try {
      await share();
    } catch (error) {
      toastFailure(t('failed.share'), toStorageFault(error, 'unexpected'));
    }
    setIsBusy((isUnderWay.current = false));
  }

  return { isBusy, onPress };
}
