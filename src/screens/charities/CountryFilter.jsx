import { useState } from 'react';
import OptionSheet from '../../components/OptionSheet.jsx';
import PillButton from '../../components/PillButton.jsx';
import Row from '../../components/Row.jsx';
import { DIRECTORY_COUNTRIES } from '../../config/directory.js';
import { useLocale } from '../../hooks/useLocale.js';

/** `country` is an ISO 3166 code, or null for every country. */
export default function CountryFilter({ country, onChange }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t('charities.allCountries') },
    ...DIRECTORY_COUNTRIES.map(code => ({
      value: code,
      label: t(`country.${code}`),
    })),
  ];
  return (
    <Row>
      <PillButton
        icon="filter-variant"
        text={options.find(option => option.value === country).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('charities.country')}
          options={options}
          value={country}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
