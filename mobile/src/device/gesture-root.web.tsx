// The gesture libraries are large. In a browser, a part that needs them loads them, and brings its own root.
export { View as GestureRoot } from 'react-native';
