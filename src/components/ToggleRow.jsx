import { useController } from 'react-hook-form';
import ListRow from './ListRow.jsx';
import Toggle from './Toggle.jsx';

/** A row that edits the boolean form field `name`. */
export default function ToggleRow({ name, title, ...rowProps }) {
  const { field } = useController({ name });
  return (
    <ListRow
      title={title}
      trailing={
        <Toggle label={title} value={field.value} onChange={field.onChange} />
      }
      {...rowProps}
    />
  );
}
