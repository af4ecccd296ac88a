export const STAGE_TONES = {
  unsold: 'warning',
  issued: 'info',
  active: 'success',
  redeemed: 'muted',
  void: 'error',
};

export const KIND_ICONS = {
  digital: 'email-outline',
  physical: 'card-text-outline',
};
