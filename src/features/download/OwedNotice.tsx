import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { Backlog } from '@/models/download';
import { dateOf, timeOf } from '@/models/wallClock';

const MOST_NAMED = 5;

/** Says what the computer may still hold. It is nothing if every dive is accounted for. */
export function OwedNotice({ backlog }: { backlog: Backlog }): ReactElement | null {
  const { t } = useTranslation();
  const { owedCount, failedStartTimes, isUnfinished } = backlog;
  if (owedCount === 0) {
    if (!isUnfinished) return null;
    return (
      <Notice tone="warn" title={t('download.unfinished')} message={t('download.unfinishedWhy')} />
    );
  }

  const named = failedStartTimes
    .slice(0, MOST_NAMED)
    .map((time) => `${dateOf(time)} ${timeOf(time)}`)
    .join(', ');
  const count = failedStartTimes.length - MOST_NAMED;
  const dates = count > 0 ? t('download.andMore', { dates: named, count }) : named;
  const sentences = [
    dates && t('download.failedDives', { dates }),
    t('download.owedWhy'),
    isUnfinished && `${t('download.unfinished')}.`,
  ];
  return (
    <Notice
      tone="warn"
      title={t('download.owed', { count: owedCount })}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
