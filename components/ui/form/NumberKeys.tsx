import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type NumberSyntax, splitNumber } from '@/utils/parseNumber';

import { Chip, ChipRow } from '../Chip';

const FRACTIONS = ['¼', '½', '¾'];

interface NumberKeysProps {
  text: string;
  syntax: Omit<NumberSyntax, 'decimalSeparator'>;
  onChange(text: string): void;
}

/** The characters that `syntax` accepts and a phone's decimal pad lacks. */
export function NumberKeys({ text, syntax, onChange }: NumberKeysProps): ReactElement | null {
  const { t } = useTranslation();
  const { digits, unit } = splitNumber(text);
  const wholeDigits = /^\d+(?![\d/])/.exec(digits)?.[0].replace(/^0+/, '') ?? '';
  const hasBoundSign = text.trim().startsWith('<');
  const isInKilojoules = /kj/i.test(unit);
  const takesKilojoules = syntax.unit === 'kcal';
  if (!syntax.allowsFraction && !syntax.allowsBound && !takesKilojoules) return null;

  return (
    <ChipRow>
      {syntax.allowsFraction &&
        FRACTIONS.map((fraction) => (
          <Chip
            key={fraction}
            label={wholeDigits + fraction}
            onPress={() => onChange(wholeDigits + fraction)}
          />
        ))}
      {takesKilojoules && digits !== '' && (
        <Chip
          label={t('field.inKilojoules')}
          isSelected={isInKilojoules}
          onPress={() => onChange(isInKilojoules ? digits : `${digits} kJ`)}
        />
      )}
      {syntax.allowsBound && (
        <Chip
          label={t('field.lessThan')}
          isSelected={hasBoundSign}
          onPress={() => onChange(hasBoundSign ? text.replace('<', '') : `<${text}`)}
        />
      )}
    </ChipRow>
  );
}
