import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

import { haptics } from '../services/device/haptics';

const MOST_TOASTS = 3;
const SHORT_MS = 4000;
const LONG_MS = 6000;

let lastToastId = 0;

/**
 * Toasts, the question being asked, and the open modal layers, lowest first.
 * Feedback is drawn in the top layer, because nothing else can cover a modal.
 */
export const useFeedback = create(() => ({
  toasts: [],
  question: null,
  layers: [],
  footerHeight: 0,
}));

export function dismissToast(id) {
  useFeedback.setState(({ toasts }) => ({
    toasts: toasts.filter((shown) => shown.id !== id),
  }));
}

function announce({ tone, message }) {
  if (tone === 'success') haptics.done();
  if (tone === 'error') haptics.refused();

  // iOS has no live regions.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibility(message);
}

/** A toast gives way to a repeat of itself, and a success to the next one. */
const givesWay = (shown, added) =>
  !shown.action &&
  shown.tone === added.tone &&
  (shown.tone === 'success' || shown.message === added.message);

function showToast(tone, message, { action, durationMs } = {}) {
  const usualMs = action || tone === 'error' ? LONG_MS : SHORT_MS;
  const endsAt = Date.now() + (durationMs ?? usualMs);

  lastToastId += 1;

  const added = { id: lastToastId, tone, message, action, endsAt };
  const stays = (shown) => !givesWay(shown, added);

  announce(added);
  useFeedback.setState(({ toasts }) => ({
    toasts: [...toasts.filter(stays), added].slice(-MOST_TOASTS),
  }));
}

export const toast = {
  success: (message, options) => showToast('success', message, options),
  info: (message, options) => showToast('info', message, options),

  /** Takes a sentence or an error, so it can be a mutation's `onError`. */
  error: (problem) => showToast('error', problem.message ?? problem),
};

export function answerQuestion(agreed) {
  useFeedback.getState().question?.resolve(agreed);
  useFeedback.setState({ question: null });
}

/** Resolves to whether the person agreed. A newer question declines an older. */
export function confirm(question) {
  answerQuestion(false);

  return new Promise((resolve) => {
    useFeedback.setState({ question: { ...question, resolve } });
  });
}

/** Keeps toasts above a footer, and returns the function that ends that. */
export function keepFooterClear(footerHeight) {
  useFeedback.setState({ footerHeight });

  return () => useFeedback.setState({ footerHeight: 0 });
}

/** Puts a layer on top, and returns the function that takes it away. */
export function openLayer(id) {
  useFeedback.setState(({ layers }) => ({ layers: [...layers, id] }));

  return () =>
    useFeedback.setState(({ layers }) => ({
      layers: layers.filter((layer) => layer !== id),
    }));
}
