import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { phone } from '@/lib/phone';
import type { FaultKind } from '@/models/fault';

import { faultText } from './faultText';

const SWITCHES: FaultKind[] = ['bluetooth-off', 'permission-denied', 'location-off'];

export function FaultNotice({ kind, family }: { kind: FaultKind; family?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone={SWITCHES.includes(kind) ? 'warn' : 'danger'} {...faultText(kind, family)}>
      {kind === 'permission-denied' && phone.hasSystemSettings && (
        <Button
          label={t('common.openSettings')}
          kind="bordered"
          onPress={() => void Linking.openSettings()}
          className="mt-2"
        />
      )}
    </Notice>
  );
}
