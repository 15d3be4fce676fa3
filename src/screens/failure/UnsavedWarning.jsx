import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Callout from '../../components/Callout.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectIsSaved } from '../../store/selectors.js';
import { commitRecord } from '../../store/thunks/commitThunks.js';
import { createThemedStyles, SPACE } from '../../theme/index.js';

export default function UnsavedWarning() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { t } = useLocale();
  const isSaved = useSelector(selectIsSaved);
  if (isSaved) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Callout
        icon="content-save-alert-outline"
        color="danger"
        title={t('failure.unsaved.title')}
        body={t('failure.unsaved.body')}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(commitRecord()),
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { paddingBottom: SPACE.sm, backgroundColor: colors.dangerTint },
}));
