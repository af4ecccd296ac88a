import helmet from 'helmet';

// What the Maps JavaScript API loads, from its Content Security Policy guide.
const GOOGLE_MAPS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.ggpht.com',
  'https://*.googleusercontent.com',
];

export function securityHeaders(appUrl) {
  const isSecure = appUrl.startsWith('https:');
  const ownOrMaps = ["'self'", 'data:', 'blob:', ...GOOGLE_MAPS];

  return helmet({
    strictTransportSecurity: isSecure,
    // Google checks a map key against the origin. Paths can hold tokens.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: [
          "'self'",
          "'wasm-unsafe-eval'",
          'https://maps.googleapis.com',
        ],
        connectSrc: ownOrMaps,
        imgSrc: ownOrMaps,
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: isSecure ? [] : null,
      },
    },
  });
}
