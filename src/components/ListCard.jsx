import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card.jsx';
import Divider from './Divider.jsx';

/** A card with a divider between its children. */
export default function ListCard({ children, style }) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
