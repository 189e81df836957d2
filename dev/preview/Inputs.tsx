import './inputs.css';
import type { ReactElement } from 'react';
import type { IconName } from '../../src/components/Icon';
import { PreviewIcon } from './PreviewIcon';

interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
}

/** The props that connect an input to one field of a fake. */
export function bindField<Fake, Field extends keyof Fake>(
  fake: Fake,
  field: Field,
): Binding<Fake[Field]> {
  return {
    value: fake[field],
    onChange: value => {
      fake[field] = value;
    },
  };
}

/** Turns `stuckFar` into "Stuck far". */
export function formatIdentifier(identifier: string): string {
  return identifier
    .replace(/(?<=[a-z])[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, letter => letter.toUpperCase());
}

export function SwitchInput({
  label,
  value,
  onChange,
}: Binding<boolean> & { label: string }): ReactElement {
  return (
    <label className="input-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectInput<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Binding<Value> & {
  label: string;
  options: readonly NoInfer<Value>[];
}): ReactElement {
  return (
    <label className="input-row">
      {label}
      {/* Uncontrolled, so that the periodic refresh does not reset an open list. */}
      <select
        key={value}
        defaultValue={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Array.from(new Set([...options, value]), option => (
          <option key={option} value={option}>
            {formatIdentifier(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

interface ActionButtonProps {
  label: string;
  icon?: IconName;
  isActive?: boolean;
  onClick(): void;
}

export function ActionButton({
  label,
  icon,
  isActive,
  onClick,
}: ActionButtonProps): ReactElement {
  return (
    <button className="action" aria-pressed={isActive} onClick={onClick}>
      {icon && <PreviewIcon name={icon} />}
      {label}
    </button>
  );
}
