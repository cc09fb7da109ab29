import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useDiveJob } from '@/stores/diveJob';

import { ExportSheet } from './ExportSheet';

interface Props {
  label: string;
  /** Asked at the tap, so that the button need not redraw with each tick. */
  diveIds(): readonly string[];
  isDisabled?: boolean;
}

export function ExportButton({ label, diveIds, isDisabled }: Props): ReactElement {
  const running = useDiveJob(({ job }) => job?.kind);
  const [chosen, setChosen] = useState<readonly string[] | null>(null);
  return (
    <>
      <Button
        label={label}
        icon={Share}
        isBusy={running === 'export'}
        isDisabled={isDisabled || running === 'delete'}
        onPress={() => setChosen(diveIds())}
        className="grow"
      />
      {chosen && <ExportSheet diveIds={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
