import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaperSize } from '../../constants/paper';
import { usePaperSize } from '../../hooks/printing/usePaperSize';
import { useUpdateSettings } from '../../hooks/settings/useSettings';
import { Section } from '../ui/layout/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

export function PaperSizeField(): ReactElement {
  const { t } = useTranslation();
  const selectedPaperSize = usePaperSize();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <Section label={t('labels.paperSize')}>
      <SegmentedControl<PaperSize>
        options={[
          { value: 'a4', label: t('labels.a4') },
          { value: 'letter', label: t('labels.letter') },
        ]}
        value={selectedPaperSize}
        onChange={(paperSize) => updateSettings({ paperSize })}
      />
    </Section>
  );
}
