// Gives the React Native build of the firebase package a transport that reaches the emulators.
import { configure } from '@testing-library/react-native';
import XMLHttpRequest from 'xhr2';

Object.assign(globalThis, { self: globalThis, XMLHttpRequest });

// A cold Functions worker or transform cache delays the first result by up to 30 s.
configure({ asyncUtilTimeout: 30_000 });
