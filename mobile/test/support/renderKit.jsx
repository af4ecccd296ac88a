import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackHost } from '../../components/ui';
import { i18n } from '../../localization';
import { useFeedback } from '../../stores/feedback';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function renderKit(element) {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });

  useFeedback.setState(useFeedback.getInitialState());

  return renderAsync(
    <SafeAreaProvider initialMetrics={PHONE}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={client}>{element}</QueryClientProvider>
        <FeedbackHost />
      </I18nextProvider>
    </SafeAreaProvider>,
  );
}

export const press = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));

export const type = (label, text) =>
  userEvent.type(screen.getByLabelText(label), text);
