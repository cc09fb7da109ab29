import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { EmptyPage } from '@/components/EmptyPage';
import { Field } from '@/components/Field';
import { BackHeader } from '@/components/Header';
import { ScrollPage } from '@/components/Page';
import { Row } from '@/components/Row';
import { productsByBrand, type Listing } from '@/computers/products';

export function SupportedScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const brands = productsByBrand(useDeferredValue(search));
  return (
    <ScrollPage header={<BackHeader title={t('supported.title')} />}>
      <Field
        label={t('supported.search')}
        placeholder={t('supported.searchExample')}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setSearch}
      />
      {brands.map(({ name, products }) => (
        <Group key={name} title={name}>
          {products.map((product) => (
            <ProductRow key={product.model} {...product} />
          ))}
        </Group>
      ))}
      {brands.length === 0 && (
        <EmptyPage
          icon={Search}
          title={t('supported.noMatch')}
          message={t('supported.noMatchMessage')}
        />
      )}
    </ScrollPage>
  );
}

function ProductRow({ model, needs, isReadable, supportsClockSet }: Listing): ReactElement {
  const { t } = useTranslation();
  if (!isReadable) return <Row tone="muted" title={model} value={t('supported.unreadable')} />;
  return (
    <Row
      title={model}
      subtitle={needs && t(`supported.needs.${needs}`)}
      value={t(supportsClockSet ? 'supported.setsClock' : 'supported.noClock')}
      isValueMuted={!supportsClockSet}
    />
  );
}
