// The real app on a stand-in device, and a person's ways of using it.
import { stripMarks } from '@showroom/domain/typed';

import { Device } from './device';

export const { shop, newPhone, sharp } = global.outside;
export const system = process.env.EXPO_OS;

const PATIENCE_MS = 30_000;

/** Resolves to what `check` returns, once it stops throwing. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => global.outside.setTimeout(resolve, 25));
    }
  }
}

// A killed app's timers die with it.
const timers = new Set();
for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = (...facts) => {
    const timer = start(...facts).unref();
    timers.add(timer);
    return timer;
  };
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);
const isBlocked = ({ props }) =>
  props.accessibilityState?.disabled || props.accessibilityState?.busy;

class Phone {
  device = new Device();
  private library;
  private app;

  /** As an earlier visit would have left the phone. */
  keep({ session, orders = [] }) {
    const stored = (state) => JSON.stringify({ state, version: 0 });
    const byOrderId = Object.fromEntries(orders.map(({ id, accessToken }) => [id, accessToken]));
    if (session) this.device.keychain.session = stored(session);
    this.device.keychain['order-tokens'] = stored({ byOrderId });
    void this.device.storage.setItem('language', stored({ language: 'ar' }));
    return this;
  }

  /** Runs the app's code afresh and draws nothing, as the system does for a background task. */
  wake() {
    this.kill();
    jest.resetModules();
    this.device.install();
    return require('@/App');
  }

  /** Starts the app, from its icon or from a link. */
  async launch(path?) {
    this.device.link = path ? `showroom:/${path}` : null;
    const { App } = this.wake();
    this.library = require('@testing-library/react-native/pure');
    this.app = this.library.render(require('react').createElement(App));
    // Answers come over a real socket, and React draws them in its own time.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    await eventually(() => expect(this.route()).toBeDefined());
    return this;
  }

  kill() {
    this.app?.unmount();
    this.app = undefined;
    this.device.network.hangUp();
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  }

  /** A link, while the app runs. */
  open(path) {
    this.device.link = `showroom:/${path}`;
    this.device.tell('url', { url: this.device.link });
  }

  route() {
    const { navigationRef } = require('@/navigation/navigationRef');
    return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  }

  t = (key, values?) => stripMarks(require('@/i18n').i18n.t(key, values));

  /** In front or not. */
  views = (matches) => this.app.root.findAll(matches);

  /** The sheet on top. iOS does not show one that is opened beside another instead of inside it. */
  sheet() {
    const sheets = this.views(({ type }) => type === 'Modal');
    const top = sheets.at(-1);
    const beside = sheets.filter((sheet) => sheet !== top && !ancestorsOf(top).includes(sheet));
    if (beside.length > 0) throw new Error('Two sheets are open side by side.');
    return top;
  }

  /** The views that can be seen and reached, by test id or by `{ name }`: a label or a whole text. */
  all(what) {
    const front = this.library.within(this.sheet() ?? this.app.root);
    if (typeof what === 'string') return front.queryAllByTestId(what);
    const normalizer = stripMarks;
    const labelled = front.queryAllByLabelText(what.name, { normalizer });
    return labelled.length > 0 ? labelled : front.queryAllByText(what.name, { normalizer });
  }

  find = (what) => eventually(() => this.first(what));

  read = (what) => stripMarks(textOf(this.first(what)));

  sees = (what, text) => eventually(() => expect(this.read(what)).toMatch(text));

  isOn = (name) => eventually(() => expect(this.route().name).toBe(name));

  /** Waits until the control takes presses, as a person would. */
  async tap(what) {
    const view = await eventually(() => {
      const found = this.first(what);
      if ([found, ...ancestorsOf(found)].some(isBlocked)) throw new Error('It takes no presses.');
      return found;
    });
    this.fire(view, 'press');
  }

  async type(what, text) {
    this.library.fireEvent.changeText(await this.find(what), text);
  }

  fire = (view, event, facts?) => this.library.fireEvent(view, event, facts);

  emit = (event, facts?) =>
    this.library.act(() => require('react-native').DeviceEventEmitter.emit(event, facts));

  /** Android's button, which an open sheet hears first. iOS has only the screen's own buttons. */
  back() {
    const sheet = this.sheet();
    if (system === 'ios')
      this.fire(this.first(sheet ? { name: this.t('close') } : 'back'), 'press');
    else if (sheet) this.fire(sheet, 'requestClose');
    else this.emit('hardwareBackPress');
  }

  async signIn() {
    await this.tap('send-code');
    await this.type('sign-in-code', global.outside.DEMO_CODE);
    await this.tap('verify-code');
  }

  private first(what) {
    const [view] = this.all(what);
    if (view) return view;
    const page = textOf(this.sheet() ?? this.app.root).slice(-600);
    throw new Error(`No ${what.name ?? what} on ${this.route()?.name}, which ends: ${page}`);
  }
}

let phone: Phone | undefined;
let logged;

/** A phone on which the app has never run. */
export function newDevice() {
  phone?.kill();
  return (phone = new Phone());
}

beforeEach(() => {
  logged = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => logged.push(words.join(' ')));
  }
});

afterEach(() => {
  phone?.kill();
  expect(logged).toEqual([]);
});
