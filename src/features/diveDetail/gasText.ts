import { i18n } from '@/lib/i18n';
import { gasName, type GasMix, type Tank } from '@/models/dive';

export function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Such as `TMx 15/55, diluent`. */
export function gasText(gas: GasMix): string {
  return joined(gasName(gas), gas.isDiluent && i18n.t('detail.tankRoles.diluent'));
}

/** Such as `Tank 2, oxygen`. */
export function tankText({ index, role }: Pick<Tank, 'index' | 'role'>): string {
  return joined(
    i18n.t('detail.tank', { number: index + 1 }),
    role && i18n.t(`detail.tankRoles.${role}`),
  );
}
