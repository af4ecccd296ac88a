import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../ui';

function Crashed({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('Something went wrong')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('This screen could not be shown')}
        message={t(
          'Your saved work is safe. Check your connection and try again.',
        )}
        action={{ label: t('Try again'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

/** Without `onRetry`, trying again mounts the children afresh. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  remount = () => this.setState({ hasFailed: false });

  render() {
    const { children, onRetry = this.remount } = this.props;

    return this.state.hasFailed ? <Crashed onRetry={onRetry} /> : children;
  }
}
