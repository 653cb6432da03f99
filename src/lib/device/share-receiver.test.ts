import { shareReceiver } from './share-receiver';

const mockNative = { payloads: [], listeners: new Set() };

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockNative.payloads,
  clearSharedPayloads() {
    mockNative.payloads = [];
  },
}));

jest.mock('expo-linking', () => ({
  addEventListener(_, listener) {
    mockNative.listeners.add(listener);
    return { remove: () => mockNative.listeners.delete(listener) };
  },
}));

function openUrl(url: string) {
  mockNative.listeners.forEach(listener => listener({ url }));
}

function shareValue(value: string, shareType = 'text') {
  mockNative.payloads = [{ value, shareType }];
  openUrl('nightlatch://expo-sharing');
}

function subscribeHandler() {
  const texts = [];
  return { texts, unsubscribe: shareReceiver.onText(text => texts.push(text)) };
}

beforeEach(() => {
  mockNative.payloads = [];
  mockNative.listeners.clear();
});

describe('shareReceiver', () => {
  it('delivers the text of a cold start', () => {
    shareValue('Alarm W3');

    expect(subscribeHandler().texts).toEqual(['Alarm W3']);
  });

  it('delivers the same text each time that it is shared', () => {
    const { texts } = subscribeHandler();
    shareValue('Alarm W3');
    shareValue('Alarm W3');

    expect(texts).toEqual(['Alarm W3', 'Alarm W3']);
  });

  it('does not repeat a text when another URL is opened', () => {
    const { texts } = subscribeHandler();
    shareValue('Alarm W3');
    openUrl('nightlatch://alert');

    expect(texts).toEqual(['Alarm W3']);
  });

  it('delivers a text that Android takes for a web address', () => {
    shareValue('Armed.OK', 'url');

    expect(subscribeHandler().texts).toEqual(['Armed.OK']);
  });

  it('ignores a shared file', () => {
    shareValue('file:///photo.jpg', 'image');

    expect(subscribeHandler().texts).toEqual([]);
  });

  it('keeps a text that is shared between two subscriptions', () => {
    subscribeHandler().unsubscribe();
    shareValue('Alarm W3');

    expect(subscribeHandler().texts).toEqual(['Alarm W3']);
  });
});
