import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { useConfirmation, type Question } from '@/stores/confirmation';

import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function ConfirmDialog(): ReactElement | null {
  const { asked } = useConfirmation();
  if (!asked) return null;
  return (
    <Overlay key={asked.title}>
      <Dialog {...asked} />
    </Overlay>
  );
}

function Dialog(props: Question & { answer(isConfirmed: boolean): void }): ReactElement {
  const { title, warning, message, action, isDestructive, answer } = props;
  const { t } = useTranslation();
  const decline = (): void => answer(false);
  useBackButton(decline);
  return (
    <View className="flex-1 bg-scrim">
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 24 }}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={decline}
          className="w-full max-w-96 gap-3 self-center rounded-card border border-line bg-card p-5"
        >
          <Text look="heading" role="heading">
            {title}
          </Text>
          {warning ? <Notice tone="warn" title={warning} /> : null}
          <Text tone="muted">{message}</Text>
          <View className="mt-2 flex-row flex-wrap gap-2.5">
            <Button label={t('common.cancel')} kind="bordered" onPress={decline} className="grow" />
            <Button
              label={action}
              kind={isDestructive ? 'destructive' : 'filled'}
              onPress={() => answer(true)}
              className="grow"
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
