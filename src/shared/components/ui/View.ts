export { View } from 'react-native-css/components/View';
