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

function subscribe() {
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

    expect(subscribe().urls).toEqual(['nightlatch://alert']);
  });

  it('delivers the same URL each time that it is opened', () => {
    const { urls } = subscribe();
    openUrl('nightlatch://alert');
    openUrl('nightlatch://alert');

    expect(urls).toEqual(['nightlatch://alert', 'nightlatch://alert']);
  });

  it('does not repeat the URL of a cold start to the next subscriber', () => {
    openUrl('nightlatch://alert');
    subscribe().unsubscribe();

    expect(subscribe().urls).toEqual([]);
  });

  it('does not repeat the URL of a warm start to the next subscriber', () => {
    const { unsubscribe } = subscribe();
    openUrl('nightlatch://alert');
    unsubscribe();

    expect(subscribe().urls).toEqual([]);
  });

  it('delivers nothing after unsubscribing', () => {
    const { urls, unsubscribe } = subscribe();
    unsubscribe();
    openUrl('nightlatch://alert');

    expect(urls).toEqual([]);
  });
});
