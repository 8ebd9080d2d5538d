import { useTranslation } from 'react-i18next';

import { useFormatters } from '../useFormatters';

// Decimal units, as in the storage settings of iOS and Android.
const KILOBYTES = { name: 'kilobytes', byteSize: 1e3 } as const;
const LARGER_UNITS = [
  { name: 'gigabytes', byteSize: 1e9 },
  { name: 'megabytes', byteSize: 1e6 },
] as const;

/** The function returns text such as "3.2 GB" or "48 MB". */
export function useByteSizeFormatter(): (byteSize: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (byteSize) => {
    const unit = LARGER_UNITS.find((candidate) => byteSize >= candidate.byteSize) ?? KILOBYTES;
    const unitCount = byteSize / unit.byteSize;
    const roundedUnitCount = Number(unitCount.toFixed(unitCount < 10 ? 1 : 0));
    return t(`archive.size.${unit.name}`, { value: formatNumber(roundedUnitCount) });
  };
}
