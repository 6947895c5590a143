import { use, useId, type ComponentProps, type ReactNode } from 'react';
import { FormError } from './Form';

interface Labelled {
  /** The field's path in the call's body, such as `amount` or `entity.SG.name`. */
  name: string;
  label: string;
  hint?: ReactNode;
}

interface ControlProps {
  id: string;
  name: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

function Frame({
  name,
  label,
  hint,
  children,
}: Labelled & { children: (control: ControlProps) => ReactNode }) {
  const id = useId();
  const refusal = use(FormError);
  const error = refusal?.field === name ? refusal.message : undefined;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, name, 'aria-invalid': !!error, 'aria-describedby': `${id}-note` })}
      <div id={`${id}-note`}>
        {hint && <p className="subtle">{hint}</p>}
        {error && (
          <p className="loss" role="alert">
            {error}
          </p>
        )}
      </div>
    </div>
  );
}

type FieldProps = Labelled &
  (
    | ({ multiline?: false } & ComponentProps<'input'>)
    | ({ multiline: true } & ComponentProps<'textarea'>)
  );

export function Field({ name, label, hint, multiline, ...rest }: FieldProps) {
  return (
    <Frame name={name} label={label} hint={hint}>
      {(control) =>
        multiline ? (
          <textarea rows={3} {...control} {...(rest as ComponentProps<'textarea'>)} />
        ) : (
          <input autoComplete="off" {...control} {...(rest as ComponentProps<'input'>)} />
        )
      }
    </Frame>
  );
}

export function FileField({
  name = 'file',
  ...rest
}: Omit<Labelled, 'name'> & ComponentProps<'input'>) {
  return <Field type="file" name={name} {...rest} />;
}

/** Values to their labels, or values that are their own labels. */
export type Options = Readonly<Record<string, string>> | readonly string[];

export function OptionList({ options }: { options: Options }) {
  const pairs: [string, string][] = Array.isArray(options)
    ? options.map((value: string) => [value, value])
    : Object.entries(options);
  return pairs.map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

interface SelectFieldProps extends Labelled, Omit<ComponentProps<'select'>, 'name'> {
  options: Options;
  /** The label of a first, empty choice. */
  blank?: string;
}

export function SelectField({ name, label, hint, options, blank, ...rest }: SelectFieldProps) {
  return (
    <Frame name={name} label={label} hint={hint}>
      {(control) => (
        <select {...control} {...rest}>
          {blank && <option value="">{blank}</option>}
          <OptionList options={options} />
        </select>
      )}
    </Frame>
  );
}

export function Checkbox({ label, ...rest }: { label: ReactNode } & ComponentProps<'input'>) {
  return (
    <label className="checkbox">
      <input type="checkbox" {...rest} />
      {label}
    </label>
  );
}
