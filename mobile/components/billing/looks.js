export const STATUS_LOOKS = {
  draft: { tone: 'info', icon: 'file-edit-outline' },
  open: { tone: 'warning', icon: 'clock-outline' },
  paid: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'credit-card-off-outline' },
  refunded: { tone: 'violet', icon: 'arrow-u-left-top' },
  void: { tone: 'muted', icon: 'cancel' },
};

export const METHOD_ICONS = {
  gift: 'gift-outline',
  credit: 'wallet-outline',
  card: 'credit-card-outline',
  cash: 'cash',
  check: 'checkbook',
};
