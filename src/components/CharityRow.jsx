import { useLocale } from '../hooks/useLocale.js';
import ListRow from './ListRow.jsx';
import Tile from './Tile.jsx';

const ARABIC_ARTICLE = /^ال/;
const ZERO_WIDTH_NON_JOINER = '\u200c';

// Lower-case words such as "for" and "and" give no initial.
function getInitials(name) {
  return name
    .split(' ')
    .map(word => word.replace(ARABIC_ARTICLE, '').charAt(0))
    .filter(letter => /[\dA-ZÀ-ÞĞİŞء-ي]/.test(letter))
    .slice(0, 2)
    .join(ZERO_WIDTH_NON_JOINER);
}

export default function CharityRow({ charity, ...rowProps }) {
  const { t, joinDetails, formatCode } = useLocale();
  const { name, country, registrationNo, isPayable = true } = charity;
  const registration = joinDetails([
    t(`country.${country}`, { defaultValue: country }),
    formatCode(registrationNo),
  ]);
  return (
    <ListRow
      leading={<Tile text={getInitials(name)} />}
      title={name}
      subtitle={isPayable ? registration : t('charities.unpayable')}
      {...rowProps}
    />
  );
}
