import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.jsx';
import IconButton from '../../components/IconButton.jsx';
import InputBox from '../../components/InputBox.jsx';
import { MAX_QUERY_LENGTH } from '../../domain/searchText.js';
import { useLocale } from '../../hooks/useLocale.js';
import { SPACE } from '../../theme/index.js';
import CharityList from './CharityList.jsx';
import CountryFilter from './CountryFilter.jsx';

export default function CharitySearch(listProps) {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const [country, setCountry] = useState(null);
  // The field shows a keystroke before the list reacts to it.
  const query = useDeferredValue(text.trim());

  const clearButton = text !== '' && (
    <IconButton
      icon="close-circle"
      label={t('charities.clear')}
      color="quiet"
      onPress={() => setText('')}
      style={styles.clear}
    />
  );
  return (
    <>
      <View style={styles.controls}>
        <InputBox
          role="searchbox"
          label={t('charities.search')}
          placeholder={t('charities.search')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          leading={<Icon name="magnify" color="quiet" />}
          trailing={clearButton}
        />
        <CountryFilter country={country} onChange={setCountry} />
      </View>
      <CharityList query={query} country={country} {...listProps} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.lg },
  clear: { marginEnd: -SPACE.sm },
});
