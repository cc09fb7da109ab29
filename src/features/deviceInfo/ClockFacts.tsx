import dayjs from 'dayjs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { useFormat } from '@/hooks/useFormat';
import { wallClock } from '@/models/wallClock';

// The read itself is only good to a second.
const IN_STEP_SEC = 1;
const HOUR_SEC = 3600;
const DAY_SEC = 24 * HOUR_SEC;

/** Both clocks tick. Without a drift that was really read, none is shown. */
export function ClockFacts({ driftSec }: { driftSec: number | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [now, setNow] = useState(() => dayjs());
  useEffect(() => {
    const ticking = setInterval(() => setNow(dayjs()), 1000);
    return () => clearInterval(ticking);
  }, []);

  const shifted = (seconds: number): string =>
    wallClock(now.unix() + now.utcOffset() * 60 + seconds).replace('T', ' ');

  function amountOf(seconds: number): string {
    if (seconds < HOUR_SEC) return format.duration(seconds);
    if (seconds >= 2 * DAY_SEC) return t('info.days', { days: Math.round(seconds / DAY_SEC) });
    const minutes = Math.round(seconds / 60);
    return t('info.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  }

  function driftText(seconds: number): string {
    if (Math.abs(seconds) <= IN_STEP_SEC) return t('info.inStep');
    return t(seconds > 0 ? 'info.ahead' : 'info.behind', { amount: amountOf(Math.abs(seconds)) });
  }

  return (
    <Group>
      <Fact
        label={t('info.computerClock')}
        value={driftSec === null ? t('common.notReported') : shifted(driftSec)}
      />
      <Fact label={t('info.phoneClock')} value={shifted(0)} />
      {driftSec !== null && <Fact label={t('info.drift')} value={driftText(driftSec)} />}
    </Group>
  );
}
