import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { PaneContext, ScreenFrameContext } from '../contexts';
import { EmptyState } from './EmptyState';

/** What is missing or not allowed would be so again, so the way on is back. */
function Unavailable({ error, compact }) {
  const { t } = useTranslation();
  const { onBack } = use(ScreenFrameContext);
  const isWholeScreen = !use(PaneContext) && !compact;

  const cause =
    error.status === 404
      ? {
          icon: 'file-search-outline',
          title: t('This is no longer here'),
          message: t('It may have been removed, or the link may be wrong.'),
        }
      : { icon: 'lock-outline', title: error.message };

  return (
    <EmptyState
      role="alert"
      tone="muted"
      {...cause}
      action={
        isWholeScreen && onBack && { label: t('Go back'), onPress: onBack }
      }
      compact={compact}
    />
  );
}

export function ErrorState({ error, onRetry, compact }) {
  const { t } = useTranslation();

  if ([403, 404].includes(error?.status))
    return <Unavailable error={error} compact={compact} />;

  const cause = error?.isOffline
    ? { icon: 'cloud-off-outline', tone: 'warning', title: t('No connection') }
    : {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: t("We couldn't load this"),
      };

  return (
    <EmptyState
      role="alert"
      {...cause}
      message={error?.message}
      action={
        onRetry && { label: t('Retry'), icon: 'refresh', onPress: onRetry }
      }
      compact={compact}
    />
  );
}
