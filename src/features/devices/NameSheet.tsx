import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { fullModelName, isValidDeviceName, MAX_NAME_LENGTH, type Device } from '@/models/device';
import { renameDevice } from '@/stores/library';

import { toastFault } from '../faults/faultText';

export function NameSheet({ device, onClose }: { device: Device; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [isEdited, setIsEdited] = useState(false);
  return (
    // Once something is typed, a stray tap beside the sheet must not throw it away.
    <Sheet
      title={t('device.nameTitle')}
      subtitle={fullModelName(device)}
      onClose={isEdited ? undefined : onClose}
    >
      <NameForm device={device} onEdit={() => setIsEdited(true)} onClose={onClose} />
    </Sheet>
  );
}

function NameForm(props: { device: Device; onEdit(): void; onClose(): void }): ReactElement {
  const { device, onEdit, onClose } = props;
  const { t } = useTranslation();
  const [name, setName] = useState(device.customName);
  const [hasTried, setHasTried] = useState(false);
  const isValid = isValidDeviceName(name);

  function save(): void {
    setHasTried(true);
    if (isValid) renameDevice(device.id, name).then(onClose, toastFault);
  }

  const showsError = !isValid && (hasTried || name.trim() !== '');
  return (
    <>
      <Field
        label={t('device.nameLabel')}
        value={name}
        error={showsError ? t('device.nameError', { most: MAX_NAME_LENGTH }) : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          onEdit();
        }}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
      <Button label={t('common.cancel')} kind="plain" onPress={onClose} />
    </>
  );
}
