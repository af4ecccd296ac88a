import { create } from 'zustand';

const MOST_TOASTS = 3;

let lastToastId = 0;

/**
 * Toasts, the question being asked, and the open modal layers, lowest first.
 * Feedback is drawn in the top layer, because nothing else can cover a modal.
 */
export const useFeedback = create(() => ({
  toasts: [],
  question: null,
  layers: [],
}));

export function dismissToast(id) {
  useFeedback.setState(({ toasts }) => ({
    toasts: toasts.filter((shown) => shown.id !== id),
  }));
}

function showToast(tone, message, options) {
  lastToastId += 1;

  const added = { ...options, id: lastToastId, tone, message };
  const stays = (shown) => shown.message !== message || shown.action;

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

/** Puts a layer on top, and returns the function that takes it away. */
export function openLayer(id) {
  useFeedback.setState(({ layers }) => ({ layers: [...layers, id] }));

  return () =>
    useFeedback.setState(({ layers }) => ({
      layers: layers.filter((layer) => layer !== id),
    }));
}
