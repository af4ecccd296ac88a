import { wipeApp } from './support/renderApp';

afterEach(wipeApp);

// Jest loads the app afresh for each test file, so all suites share this one.
describe('screens', () => void require('./suites/screens'));
describe('outages', () => void require('./suites/outages'));
describe('session', () => void require('./suites/session'));
describe('outbox', () => void require('./suites/outbox'));
describe('shift', () => void require('./suites/shift'));
describe('messages', () => void require('./suites/messages'));
describe('notifications', () => void require('./suites/notifications'));
describe('campaigns', () => void require('./suites/campaigns'));
describe('forms', () => void require('./suites/forms'));
describe('pickers', () => void require('./suites/pickers'));
describe('lists', () => void require('./suites/lists'));
describe('contrast', () => void require('./suites/contrast'));
