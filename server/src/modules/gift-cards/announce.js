export const announce = (ctx) =>
  ctx.changed(['gift-cards', 'gift-card-batches']);
