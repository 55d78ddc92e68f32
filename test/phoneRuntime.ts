// Makes Node's globals match the phone's, so that code which needs more fails here too.

const MISSING_IN_HERMES: [object, string[]][] = [
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of MISSING_IN_HERMES) {
  names.forEach((name) => Reflect.deleteProperty(owner, name));
}

// React Native's fetch installs itself only where there is none. It runs on XMLHttpRequest, which FakeApi replaces.
Reflect.deleteProperty(globalThis, 'fetch');
jest.requireActual('react-native/Libraries/Network/fetch');

Object.assign(globalThis, {
  AbortController: jest.requireActual<object>('abort-controller'),
  FormData: jest.requireActual<{ default: unknown }>('react-native/Libraries/Network/FormData').default,
});
