export const cardReturnPath = () =>
  `${window.location.pathname}${window.location.search}`;

/** Leaves for the processor's page. It resolves only if Back revives this one. */
export const visitCardPage = (url) =>
  new Promise((resolve) => {
    window.addEventListener('pageshow', resolve, { once: true });
    window.location.assign(url);
  });
