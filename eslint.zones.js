/** The server's modules, lowest level first. Calls go down and events go up. */
const MODULE_LEVELS = [
  ['places', 'media'],
  ['accounts'],
  ['catalog', 'notifications'],
  ['customers', 'support'],
  ['schedule', 'messaging'],
  ['audiences'],
  ['routing', 'billing', 'campaigns'],
  ['fieldwork', 'onboarding', 'referrals', 'gift-cards', 'imports'],
  ['crm', 'dispatch', 'enrollment', 'portal', 'reports'],
];

/** The app's folders, lowest layer first. */
const APP_LAYERS = ['services', 'stores', 'hooks', 'components', 'app'];

const modulePath = (name) => `server/src/modules/${name}`;

function moduleZones(name, level) {
  const below = MODULE_LEVELS.slice(0, level).flat();
  const others = MODULE_LEVELS.flat().filter((other) => other !== name);

  return others.map((other) => ({
    target: modulePath(name),
    from: modulePath(other),
    except: below.includes(other) ? ['./index.js'] : [],
    message: 'A module imports only lower levels, through their index.js.',
  }));
}

const serverZones = [
  ...MODULE_LEVELS.flatMap((names, level) =>
    names.flatMap((name) => moduleZones(name, level)),
  ),
  {
    target: ['server/src/platform', 'server/src/ports'],
    from: 'server/src/modules',
    message: 'The platform knows nothing of the modules.',
  },
];

const appZones = [
  ...APP_LAYERS.slice(0, -1).map((layer, index) => ({
    target: `mobile/${layer}`,
    from: APP_LAYERS.slice(index + 1).map((above) => `mobile/${above}`),
    message: 'Imports run from screens to hooks, stores and services.',
  })),
  {
    target: ['mobile/components', 'mobile/app'],
    from: 'mobile/services/api',
    message: 'Screens reach the API through hooks, and components take props.',
  },
];

const workspaceZones = [
  {
    target: ['domain', 'server', 'mobile'],
    from: ['dev', 'test', 'bench', 'domain/test', 'server/test', 'mobile/test'],
    message: 'The product imports nothing from dev/ or a test folder.',
  },
  { target: ['domain', 'mobile'], from: 'server' },
  { target: ['domain', 'server'], from: 'mobile' },
];

export const importZones = [...workspaceZones, ...serverZones, ...appZones];
