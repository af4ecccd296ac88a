import { useFormField } from '../../../hooks/ui';

/** Lets an input take `control` and `name` in place of `value` and `onChange`. */
export function formField(Input) {
  function Bound({ control, name, onChange, onBlur, error, ...rest }) {
    const field = useFormField(control, name);

    function change(value) {
      field.onChange(value);
      onChange?.(value);
    }

    function blur() {
      field.onBlur();
      onBlur?.();
    }

    return (
      <Input
        {...field}
        {...rest}
        error={field.error ?? error}
        onChange={change}
        onBlur={blur}
      />
    );
  }

  return function FormField(props) {
    return props.control ? <Bound {...props} /> : <Input {...props} />;
  };
}
