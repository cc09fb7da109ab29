import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';

import appIcon from '../../assets/icon.png';
import { HeaderButton } from './HeaderButton';
import { Text } from './Text';

interface Props {
  title: string;
  leading: ReactNode;
  /** Its buttons. */
  children?: ReactNode;
}

export function Header({ title, leading, children }: Props): ReactElement {
  return (
    <View className="border-b border-line bg-card">
      <SafeAreaView edges={['top', 'left', 'right']}>
        <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
          {leading}
          <Text
            look="strong"
            aria-live="polite"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="flex-1 pl-0.5"
          >
            {title}
          </Text>
          {children}
        </View>
      </SafeAreaView>
    </View>
  );
}

export function TabHeader({ children }: Pick<Props, 'children'>): ReactElement {
  const { t } = useTranslation();
  const mark = (
    <Image source={appIcon} style={{ width: 40, height: 40, borderRadius: 13 }} alt="" />
  );
  return (
    <Header title={t('app.name')} leading={mark}>
      {children}
    </Header>
  );
}

export function BackHeader({ title, children }: Omit<Props, 'leading'>): ReactElement {
  const { t } = useTranslation();
  const back = <HeaderButton label={t('common.back')} icon={ChevronLeft} onPress={goBack} />;
  return (
    <Header title={title} leading={back}>
      {children}
    </Header>
  );
}
