import { SubmitContext } from '../contexts';
import { Button } from '../controls/Button';
import { Banner } from '../display/Banner';
import { Stack } from '../layout/Stack';

export function Form({ form, onSubmit, submitLabel, gap = 'lg', children }) {
  const submit = onSubmit && form.submit(onSubmit);

  return (
    <Stack gap={gap}>
      <SubmitContext value={submit}>{children}</SubmitContext>

      {form.formError && <Banner tone="error" message={form.formError} />}
      {submitLabel && (
        <Button
          label={submitLabel}
          loading={form.isSubmitting}
          onPress={submit}
        />
      )}
    </Stack>
  );
}
