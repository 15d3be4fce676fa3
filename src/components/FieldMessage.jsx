import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText.jsx';

/** Shows and announces `error`, and shows `hint` while there is none. */
export default function FieldMessage({ error, hint, ...textProps }) {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="detail"
      color={error ? 'danger' : 'quiet'}
      {...textProps}
    >
      {error || hint}
    </AppText>
  );
}
