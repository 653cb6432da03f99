import { linkReceiver } from './link-receiver';

const mockNative = { launchUrl: null, listeners: new Set() };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNative.launchUrl,
  clearInitialURL() {
    mockNative.launchUrl = null;
  },
  addEventListener(_, listener) {
    mockNative.listeners.add(listener);
    return { remove: () => mockNative.listeners.delete(listener) };
  },
}));

/** Both native modules store every URL as the launch URL before the event is emitted. */
function openUrl(url: string) {
  mockNative.launchUrl = url;
  mockNative.listeners.forEach(listener => listener({ url }));
}

function subscribeHandler() {
  const urls = [];
  return { urls, unsubscribe: linkReceiver.onUrl(url => urls.push(url)) };
}

beforeEach(() => {
  mockNative.launchUrl = null;
  mockNative.listeners.clear();
});

describe('linkReceiver', () => {
  it('delivers the URL of a cold start', () => {
    openUrl('nightlatch://alert');

    expect(subscribeHandler().urls).toEqual(['nightlatch://alert']);
  });

  it('delivers the same URL each time that it is opened', () => {
    const { urls } = subscribeHandler();
    openUrl('nightlatch://alert');
    openUrl('nightlatch://alert');

    expect(urls).toEqual(['nightlatch://alert', 'nightlatch://alert']);
  });

  it('does not repeat the URL of a cold start to the next subscriber', () => {
    openUrl('nightlatch://alert');
    subscribeHandler().unsubscribe();

    expect(subscribeHandler().urls).toEqual([]);
  });

  it('does not repeat the URL of a warm start to the next subscriber', () => {
    const { unsubscribe } = subscribeHandler();
    openUrl('nightlatch://alert');
    unsubscribe();

    expect(subscribeHandler().urls).toEqual([]);
  });

  it('delivers nothing after unsubscribing', () => {
    const { urls, unsubscribe } = subscribeHandler();
    unsubscribe();
    openUrl('nightlatch://alert');

    expect(urls).toEqual([]);
  });
});
