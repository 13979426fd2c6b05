interface RowCheckboxProps {
  label: string;
  isChecked: boolean;
  onToggle(): void;
}

export function RowCheckbox({ label, isChecked, onToggle }: RowCheckboxProps) {
  return (
    <input
      type="checkbox"
      className="row-checkbox mantine-focus-auto"
      aria-label={label}
      checked={isChecked}
      onChange={onToggle}
    />
  );
}
