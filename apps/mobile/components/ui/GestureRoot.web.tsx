// Gestures need no root in a browser, and leaving it out keeps their library out of the first load.
export { View as GestureRoot } from 'react-native';
