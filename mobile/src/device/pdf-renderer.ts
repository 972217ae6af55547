export { default as NativePdf } from 'react-native-pdf';
