import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { brandsOf, FAMILIES } from '@/computers/catalog';

import { wakeAdvice } from '../faults/faultText';

const BY_BRAND = [...FAMILIES].sort((a, b) => brandsOf(a).localeCompare(brandsOf(b), 'en'));

/** Folded at first, as every maker's advice would push all else out of sight. */
export function WakeHelp(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Group>
      <Row
        title={t('scan.help')}
        trailing={<Icon of={isOpen ? ChevronUp : ChevronDown} tone="muted" size={18} />}
        onPress={() => setIsOpen(!isOpen)}
        aria-expanded={isOpen}
      />
      {isOpen &&
        BY_BRAND.map((family) => (
          <Row key={family.id} title={brandsOf(family)} subtitle={wakeAdvice(family.id)} />
        ))}
    </Group>
  );
}
