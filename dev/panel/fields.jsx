export function Group({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Checkbox({ label, isChecked, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select({ label, value, options, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {[...new Set([...options, value])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** `actions` maps each button's label to its handler. */
export function Buttons({ actions }) {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} type="button" onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}
