/** The first that matches a kind's name wins. */
const LOOKS = [
  [/fail|declin|held|poor/, 'alert-circle-outline', 'error'],
  [/skip|missed|report/, 'alert-outline', 'warning'],
  [/ticket/, 'lifebuoy', 'info'],
  [/announce/, 'bullhorn-outline', 'warning'],
  [/mention/, 'at', 'violet'],
  [/message|reply|chat/, 'message-text-outline', 'info'],
  [/gift/, 'gift-outline', 'violet'],
  [/refer|reward|credit/, 'account-heart-outline', 'violet'],
  [/card/, 'credit-card-outline', 'warning'],
  [/price/, 'tag-outline', 'warning'],
  [/receipt|invoice|pay|refund/, 'receipt-text-outline', 'brand'],
  [/route|shift|way/, 'truck-outline', 'info'],
  [/welcome|enroll|sign/, 'hand-wave-outline', 'brand'],
  [/setup/, 'clipboard-check-outline', 'warning'],
  [/done|clean/, 'check-circle-outline', 'success'],
  [/pause|cancel/, 'pause-circle-outline', 'muted'],
  [/visit|remind|closure|resum/, 'calendar-clock-outline', 'info'],
];

export function noticeLook(kind) {
  const [, icon = 'bell-outline', tone = 'brand'] =
    LOOKS.find(([pattern]) => pattern.test(kind)) ?? [];

  return { icon, tone };
}
