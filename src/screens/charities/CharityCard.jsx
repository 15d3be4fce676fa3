import CharityRow from '../../components/CharityRow.jsx';
import ListCard from '../../components/ListCard.jsx';
import Pill from '../../components/Pill.jsx';
import { createThemedStyles, SPACE } from '../../theme/index.js';

/** `selectedText` marks the chosen charity, and is null for the others. */
export default function CharityCard({ charity, selectedText, onPress }) {
  const styles = useStyles();
  return (
    <ListCard style={[styles.card, selectedText && styles.selected]}>
      <CharityRow
        charity={charity}
        subtitleIcon={charity.isPayable === false ? null : 'check-decagram'}
        trailing={selectedText && <Pill text={selectedText} />}
        trailingLabel={selectedText}
        onPress={onPress}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.link },
}));
