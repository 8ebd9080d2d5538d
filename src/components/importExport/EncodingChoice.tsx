import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextEncoding } from '../../constants/tables/textEncodings';
import type { EncodingAmbiguity } from '../../utils/importExport/tables/encodingAmbiguity';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';
import { OptionSheet } from '../ui/sheet/OptionSheet';

interface EncodingChoiceProps {
  ambiguity: EncodingAmbiguity;
  isBusy: boolean;
  onChange: (encoding: TextEncoding) => void;
}

/** Shows one cell as it was decoded, and offers its other readings. */
export function EncodingChoice({ ambiguity, isBusy, onChange }: EncodingChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Section label={t('spreadsheet.encoding.label')}>
      <RowCard>
        <ListRow
          icon="translate"
          label={ambiguity.text}
          accessory={
            <Button
              variant="text"
              label={t('spreadsheet.encoding.change')}
              isBusy={isBusy}
              onPress={() => setIsOpen(true)}
            />
          }
        />
      </RowCard>
      {isOpen && (
        <OptionSheet
          title={t('spreadsheet.encoding.question')}
          options={ambiguity.readings.map(({ encoding, text }) => ({
            value: encoding,
            label: text,
            description: t(`spreadsheet.encoding.names.${encoding}`),
          }))}
          value={ambiguity.encoding}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}
