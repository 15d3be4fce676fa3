import OptionList from './OptionList.jsx';
import Sheet from './Sheet.jsx';

/** A sheet that closes as soon as an option is chosen. */
export default function OptionSheet({
  title,
  options,
  value,
  onChange,
  onClose,
}) {
  function chooseOption(chosenValue) {
    onClose();
    if (chosenValue !== value) {
      onChange(chosenValue);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        label={title}
        options={options}
        value={value}
        onChange={chooseOption}
      />
    </Sheet>
  );
}
