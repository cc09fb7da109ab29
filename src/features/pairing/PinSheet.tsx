import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { usePinPrompt, type PinPrompt } from '@/stores/pin';

const PIN_LENGTH = 6;

/** An Arabic or Persian keypad types its own digits, whose codes end in their value. */
function toDigits(text: string): string {
  const digits = text.match(/[\d\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g) ?? [];
  return digits.map((digit) => digit.charCodeAt(0) % 16).join('');
}

/** Opens over whatever is connecting: pairing, a download or Device Info. */
export function PinSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { prompt } = usePinPrompt();
  if (!prompt) return null;
  return (
    <Sheet title={t('pin.title')} subtitle={prompt.label} onBack={prompt.decline}>
      <PinForm prompt={prompt} />
    </Sheet>
  );
}

function PinForm({ prompt }: { prompt: PinPrompt }): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const isWhole = pin.length === PIN_LENGTH;

  // Each PIN that is sent costs one of the computer's few tries.
  function submit(): void {
    setHasTried(!isWhole);
    if (!isWhole) return;
    prompt.answer(pin);
    setPin('');
  }

  return (
    <>
      {prompt.lastWasWrong && <Notice tone="danger" title={t('pin.wrong')} />}
      <Field
        label={t('pin.label')}
        value={pin}
        error={hasTried && !isWhole ? t('pin.incomplete') : undefined}
        autoFocus
        inputMode="numeric"
        onChangeText={(text) => setPin(toDigits(text).slice(0, PIN_LENGTH))}
        onSubmitEditing={submit}
      />
      <Button label={t('pin.action')} onPress={submit} />
      <Button label={t('common.cancel')} kind="plain" onPress={prompt.decline} />
    </>
  );
}
