import { useLayout } from '../../hooks/ui';
import { Button, IconButton } from '../ui';

/** One of a Screen's `actions`. A phone has room for its icon alone. */
export function HeaderButton({ variant, ...action }) {
  return useLayout().isWide ? (
    <Button size="small" variant={variant} {...action} />
  ) : (
    <IconButton {...action} />
  );
}
