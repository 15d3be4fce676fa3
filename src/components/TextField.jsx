import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import AppText from './AppText.jsx';
import CardSection from './CardSection.jsx';
import FieldMessage from './FieldMessage.jsx';
import InputBox from './InputBox.jsx';
import Row from './Row.jsx';

/** Edits the form field `name`. `before` and `after` stand beside the box. */
export default function TextField({
  name,
  rules,
  label,
  hint,
  before,
  after,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules });
  return (
    <CardSection>
      <AppText aria-hidden variant="strong">
        {label}
      </AppText>
      <Row>
        {before}
        <InputBox
          ref={ref}
          label={label}
          value={value}
          hasError={Boolean(error)}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.box}
          {...inputProps}
        />
        {after}
      </Row>
      <FieldMessage error={error?.message} hint={hint} />
    </CardSection>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
});
