import Cylinder from 'lucide-react-native/icons/cylinder';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { UNIT_CHOICES, unitFor } from '@/models/units';
import { useSettings } from '@/stores/settings';

import { ChoiceRow } from './ChoiceRow';

const SYSTEMS = ['metric', 'imperial'] as const;
const QUANTITIES = [
  { quantity: 'depth', icon: Ruler },
  { quantity: 'temperature', icon: Thermometer },
  { quantity: 'pressure', icon: Gauge },
  { quantity: 'volume', icon: Cylinder },
] as const;

export function UnitSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const system = t(`settings.systems.${settings.unitSystem}`);
  return (
    <Group title={t('settings.units')}>
      <ChoiceRow
        setting="unitSystem"
        icon={Scale}
        title={t('settings.unitSystem')}
        subtitle={t('settings.unitSystemHint')}
        value={system}
        choices={SYSTEMS.map((value) => ({ value, title: t(`settings.systems.${value}`) }))}
      />
      {QUANTITIES.map(({ quantity, icon }) => {
        const { setting, metric, imperial } = UNIT_CHOICES[quantity];
        return (
          <ChoiceRow
            key={quantity}
            setting={setting}
            icon={icon}
            title={t(`settings.quantities.${quantity}`)}
            subtitle={
              settings[setting] ? t('settings.overridden') : t('settings.systemDefault', { system })
            }
            value={t(`units.${unitFor(quantity, settings)}`)}
            choices={[
              {
                value: null,
                title: t('settings.systemDefault', { system }),
                subtitle: t('settings.systemDefaultHint'),
              },
              ...[metric, imperial].map((value) => ({ value, title: t(`units.${value}`) })),
            ]}
          />
        );
      })}
    </Group>
  );
}
