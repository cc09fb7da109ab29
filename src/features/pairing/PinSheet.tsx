import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { usePinPrompt, type PinPrompt } from '@/stores/pin';

const PIN_LENGTH = 6;

/** Opens over whatever is connecting: pairing, a download or Device Info. */
export function PinSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { prompt } = usePinPrompt();
  if (!prompt) return null;
  return (
    <Sheet title={t('pin.title')} subtitle={prompt.label}>
      <PinForm prompt={prompt} />
    </Sheet>
  );
}

function PinForm({ prompt }: { prompt: PinPrompt }): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [hasTried, setHasTried] = useState(false);

  function submit(): void {
    setHasTried(pin === '');
    if (pin !== '') prompt.answer(pin.padStart(PIN_LENGTH, '0'));
    setPin('');
  }

  return (
    <>
      {prompt.lastWasWrong && <Notice tone="danger" title={t('pin.wrong')} />}
      <Field
        label={t('pin.label')}
        value={pin}
        error={hasTried && pin === '' ? t('pin.incomplete') : undefined}
        autoFocus
        inputMode="numeric"
        onChangeText={(text) => setPin(text.replace(/\D/g, '').slice(0, PIN_LENGTH))}
        onSubmitEditing={submit}
      />
      <Button label={t('pin.action')} onPress={submit} />
      <Button label={t('common.cancel')} kind="plain" onPress={prompt.decline} />
    </>
  );
}
