import { openPath } from '../../../stores/destination';

/** The button of a preview's last step, which leaves and sends nothing. */
export const endOfPreview = (t) => ({
  submitLabel: t('End preview'),
  isBlocked: false,
  onSubmit: () => openPath('/enrollment', { replace: true }),
});
