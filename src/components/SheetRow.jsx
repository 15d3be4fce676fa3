import { useState } from 'react';
import { Keyboard } from 'react-native';
import ListRow from './ListRow.jsx';

/** A row that opens the sheet returned by `renderSheet({title, onClose})`. */
export default function SheetRow({ title, renderSheet, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow title={title} onPress={openSheet} {...rowProps} />
      {isOpen && renderSheet({ title, onClose: () => setIsOpen(false) })}
    </>
  );
}
