import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { fullModelName, MAX_NAME_LENGTH, nameProblem, type Identity } from '@/models/device';
import { useLibrary } from '@/stores/library';

import { toastFailure } from '../faults/faultText';

interface Props {
  computer: Identity;
  firstName: string;
  /** Not yet a device: cancelling undoes the pairing, so no stray tap may. */
  isNew?: boolean;
  onSave(name: string): Promise<void>;
  onCancel(): void;
}

export function NameSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isEdited, setIsEdited] = useState(false);
  return (
    // Once something is typed, a stray tap beside the sheet must not throw it away.
    <Sheet
      title={t('device.nameTitle')}
      subtitle={fullModelName(props.computer)}
      onClose={isEdited || props.isNew ? undefined : props.onCancel}
      onBack={props.onCancel}
    >
      <NameForm {...props} onEdit={() => setIsEdited(true)} />
    </Sheet>
  );
}

function NameForm(props: Props & { onEdit(): void }): ReactElement {
  const { computer, firstName, isNew, onSave, onCancel, onEdit } = props;
  const { t } = useTranslation();
  const devices = useLibrary((library) => library.devices);
  const [name, setName] = useState(firstName);
  const [hasTried, setHasTried] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const taken = devices.filter(({ key }) => key !== computer.key).map((other) => other.customName);
  const problem = nameProblem(name, taken);

  function save(): void {
    setHasTried(true);
    if (problem || isSaving) return;
    setIsSaving(true);
    onSave(name).catch((error: unknown) => {
      setIsSaving(false);
      toastFailure(t(isNew ? 'failed.add' : 'failed.rename'), error);
    });
  }

  // On the way to a good name, the text is often empty or another device's.
  const shown = hasTried || problem === 'long' ? problem : null;
  return (
    <>
      <Field
        label={t('device.nameLabel')}
        value={name}
        error={shown ? t(`device.nameErrors.${shown}`, { most: MAX_NAME_LENGTH }) : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          onEdit();
        }}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} isBusy={isSaving} onPress={save} />
      <Button label={t('common.cancel')} kind="plain" isDisabled={isSaving} onPress={onCancel} />
    </>
  );
}
